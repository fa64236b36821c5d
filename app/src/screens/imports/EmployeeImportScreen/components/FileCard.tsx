import { TextButton } from "components/controls/TextButton"
import { Card } from "components/display/Card"
import { Icon } from "components/display/Icon"
import { RowContent } from "components/lists/RowContent"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"
import type { Spreadsheet } from "../useSpreadsheet"

type FileCardProps = { spreadsheet: Spreadsheet; onChange: () => void }

export function FileCard({
  spreadsheet,
  onChange,
}: FileCardProps): ReactElement {
  const { t } = useTranslation()
  const { status, fileName, sheetName } = spreadsheet
  return (
    <Card variant="outlined" style={styles.rowCard}>
      <RowContent
        title={fileName}
        subtitle={joinDetails(
          sheetName && t("imports.sheetName", { name: sheetName }),
          status === "parsed" &&
            t("imports.rowCount", { count: spreadsheet.rows.length })
        )}
        leading={
          <Icon
            icon={FileSpreadsheet}
            color={status === "parsed" ? "success" : "textSecondary"}
            size={28}
          />
        }
        trailing={
          status !== "reading" && (
            <TextButton
              label={t("imports.changeFile")}
              accessibilityLabel={t("imports.changeFileLabel")}
              onPress={onChange}
            />
          )
        }
      />
    </Card>
  )
}
