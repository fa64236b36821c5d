import { ScrollBody } from "components/layout/ScrollBody"
import { StackScreen } from "components/layout/StackScreen"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { FileCard } from "./components/FileCard"
import { ImportProgress } from "./components/ImportProgress"
import { ImportReview } from "./components/ImportReview"
import { ImportStart } from "./components/ImportStart"
import { ReadFailure } from "./components/ReadFailure"
import { styles } from "./styles"
import { useSpreadsheet } from "./useSpreadsheet"

export function EmployeeImportScreen(): ReactElement {
  const { t } = useTranslation()
  const companyId = useSelectedCompany().id
  const { spreadsheet, pickFile, selectSheet } = useSpreadsheet()

  function renderStep(): ReactElement {
    if (!spreadsheet) {
      return <ImportStart onPickFile={pickFile} />
    }
    const fileCard = <FileCard spreadsheet={spreadsheet} onChange={pickFile} />
    switch (spreadsheet.status) {
      case "reading":
        return (
          <ScrollBody contentStyle={styles.body}>
            {fileCard}
            <ImportProgress step="reading" />
          </ScrollBody>
        )
      case "failed":
        return (
          <ReadFailure
            fileCard={fileCard}
            error={spreadsheet.error}
            onSelectSheet={selectSheet}
            onPickFile={pickFile}
          />
        )
      case "parsed": {
        const { fileName, rows } = spreadsheet
        return (
          <ImportReview
            fileCard={fileCard}
            request={{ companyId, fileName, rows }}
          />
        )
      }
    }
  }

  return (
    <StackScreen
      title={t("imports.title")}
      subtitle={
        spreadsheet?.status === "parsed"
          ? t("imports.reviewSubtitle")
          : undefined
      }
    >
      {renderStep()}
    </StackScreen>
  )
}
