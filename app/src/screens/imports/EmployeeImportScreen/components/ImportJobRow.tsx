import { formatDateTime } from "@matula/domain/format/dates"
import type { ImportJobSummary } from "@matula/domain/imports/schemas"
import { useNavigation } from "@react-navigation/native"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

export function ImportJobRow({ job }: { job: ImportJobSummary }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { createdCount, updatedCount, rejectedCount } = job
  return (
    <ListRow
      title={job.fileName}
      subtitle={joinDetails(formatDateTime(job.at), job.userName)}
      onPress={() => navigation.navigate("ImportJob", { importJobId: job.id })}
    >
      {createdCount > 0 && (
        <Tag
          tone="success"
          label={t("imports.history.created", { count: createdCount })}
        />
      )}
      {updatedCount > 0 && (
        <Tag
          tone="info"
          label={t("imports.history.updated", { count: updatedCount })}
        />
      )}
      {rejectedCount > 0 && (
        <Tag
          tone="error"
          label={t("imports.history.rejected", { count: rejectedCount })}
        />
      )}
    </ListRow>
  )
}
