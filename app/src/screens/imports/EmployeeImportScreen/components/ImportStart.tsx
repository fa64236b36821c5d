import { Button } from "components/controls/Button"
import { Caption } from "components/display/Caption"
import { SectionTitle } from "components/display/SectionTitle"
import { SectionContent } from "components/feedback/SectionContent"
import { Footer } from "components/layout/Footer"
import { ScrollBody } from "components/layout/ScrollBody"
import { PagedList } from "components/lists/PagedList"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useListImportJobsInfiniteQuery } from "services/api/imports"

import { styles } from "../styles"
import { ImportGuide } from "./ImportGuide"
import { ImportJobRow } from "./ImportJobRow"
import { TemplateCard } from "./TemplateCard"

/** What the file needs, the template, and the past imports. */
export function ImportStart({
  onPickFile,
}: {
  onPickFile: () => void
}): ReactElement {
  const { t } = useTranslation()
  const query = useListImportJobsInfiniteQuery(useSelectedCompany().id)
  const header = (
    <>
      <ImportGuide />
      <TemplateCard />
      <SectionTitle title={t("imports.history.title")} />
    </>
  )

  return (
    <>
      {query.currentData ? (
        <PagedList
          query={query}
          ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
          emptyState={<Caption>{t("imports.history.empty")}</Caption>}
          renderItem={(job) => <ImportJobRow job={job} />}
        />
      ) : (
        // `PagedList` would hide the header until the past imports arrive.
        <ScrollBody contentStyle={styles.body}>
          {header}
          <SectionContent query={query}>{() => null}</SectionContent>
        </ScrollBody>
      )}
      <Footer>
        <Button label={t("imports.pickFile")} onPress={onPickFile} />
      </Footer>
    </>
  )
}
