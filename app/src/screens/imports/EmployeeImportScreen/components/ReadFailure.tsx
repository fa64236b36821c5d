import { Button } from "components/controls/Button"
import { SectionTitle } from "components/display/SectionTitle"
import { EmptyState } from "components/feedback/EmptyState"
import { Footer } from "components/layout/Footer"
import { ScrollBody } from "components/layout/ScrollBody"
import FileX from "lucide-react-native/icons/file-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { WorkbookError } from "utils/workbook/WorkbookError"

import { describeReadError } from "../describeReadError"
import { styles } from "../styles"
import { SheetRow } from "./SheetRow"

type ReadFailureProps = {
  fileCard: ReactElement
  error: unknown
  onSelectSheet: (sheetName: string) => void
  onPickFile: () => void
}

/** Why the file gave no rows, with the way forward: a sheet or another file. */
export function ReadFailure({
  fileCard,
  error,
  onSelectSheet,
  onPickFile,
}: ReadFailureProps): ReactElement {
  const { t } = useTranslation()
  const message = describeReadError(error)

  if (
    error instanceof WorkbookError &&
    error.problem.code === "several_sheets"
  ) {
    return (
      <ScrollBody contentStyle={styles.body}>
        {fileCard}
        <SectionTitle title={message} />
        <View>
          {error.problem.sheets.map((sheet) => (
            <SheetRow key={sheet.name} {...sheet} onSelect={onSelectSheet} />
          ))}
        </View>
      </ScrollBody>
    )
  }
  return (
    <>
      <ScrollBody contentStyle={styles.body}>
        {fileCard}
        <View role="alert" aria-live="polite">
          <EmptyState
            icon={FileX}
            tone="error"
            title={t("imports.problems.title")}
            message={message}
          />
        </View>
      </ScrollBody>
      <Footer>
        <Button label={t("imports.pickAnotherFile")} onPress={onPickFile} />
      </Footer>
    </>
  )
}
