import { formatDateTime } from "@matula/domain/format/dates"
import type { ImportJob } from "@matula/domain/imports/schemas"
import { Caption } from "components/display/Caption"
import { IconBadge } from "components/display/IconBadge"
import { SectionTitle } from "components/display/SectionTitle"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { joinDetails } from "utils/joinDetails"

import { ImportFigures } from "../../components/ImportFigures"
import { styles } from "../styles"

export function ImportOverview({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.overview}>
      <IconBadge icon={Check} tone="success" />
      <View style={styles.textGroup}>
        <Text role="heading" variant="figure" align="center">
          {t("imports.result.done")}
        </Text>
        <Caption align="center">
          {joinDetails(formatDateTime(job.at), job.userName)}
        </Caption>
      </View>
      <ImportFigures
        counts={job}
        rejectedLabel={t("imports.counts.rejected", {
          count: job.rejectedCount,
        })}
      />
      {job.rejectedCount === 0 ? (
        <Notice tone="success" message={t("imports.result.noRejections")} />
      ) : (
        <View style={styles.textGroup}>
          <SectionTitle title={t("imports.result.rejectedTitle")} />
          <Caption>{t("imports.result.rejectedHint")}</Caption>
        </View>
      )}
    </View>
  )
}
