import { ListRow } from "components/lists/ListRow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

import { importLimits } from "../importLimits"

type SheetRowProps = {
  name: string
  rowCount: number
  onSelect: (name: string) => void
}

/** A workbook's sheet of employees. One over the row limit cannot be selected. */
export function SheetRow({
  name,
  rowCount,
  onSelect,
}: SheetRowProps): ReactElement {
  const { t } = useTranslation()
  const rowCountText = t("imports.rowCount", { count: rowCount })

  if (rowCount > importLimits.maxRows) {
    return (
      <ListRow
        title={name}
        titleColor="textSecondary"
        subtitle={joinDetails(
          rowCountText,
          t("imports.overRowLimit", importLimits)
        )}
      />
    )
  }
  return (
    <ListRow
      title={name}
      subtitle={rowCountText}
      onPress={() => onSelect(name)}
    />
  )
}
