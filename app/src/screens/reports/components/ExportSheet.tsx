import { formatPeriod } from "@matula/domain/format/dates"
import {
  EXPORT_FORMATS,
  EXPORT_GROUPINGS,
  type ExportFormat,
  type ExportGrouping,
} from "@matula/domain/reports/schemas"
import { SegmentedControl } from "components/controls/SegmentedControl"
import { SelectionRow } from "components/lists/SelectionRow"
import { useFilterDescription } from "components/reports/useFilterDescription"
import { useReportFilters } from "components/reports/useReportFilters"
import { Sheet } from "components/sheets/Sheet"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { joinDetails } from "utils/joinDetails"

import { ExportDownload } from "./ExportDownload"

type ExportSheetProps = { initialGrouping: ExportGrouping; onClose: () => void }

/** Closing the sheet cancels a running download. */
export function ExportSheet({
  initialGrouping,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation()
  const { filters } = useReportFilters()
  const filterDescription = useFilterDescription()
  const [groupBy, setGroupBy] = useState(initialGrouping)
  const [format, setFormat] = useState<ExportFormat>("csv")

  // The key discards the previous choice's download and error.
  const footer = (
    <ExportDownload
      key={`${groupBy}.${format}`}
      query={{ ...filters, groupBy, format }}
      onShared={onClose}
    />
  )
  return (
    <Sheet
      title={t("reports.export.title")}
      subtitle={joinDetails(formatPeriod(filters), filterDescription)}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel={t("reports.export.format")}
        options={EXPORT_FORMATS.map((value) => ({
          value,
          label: t(`reports.export.formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <View role="radiogroup" aria-label={t("reports.export.content")}>
        {EXPORT_GROUPINGS.map((grouping) => (
          <SelectionRow
            key={grouping}
            role="radio"
            title={t(`reports.export.groupings.${grouping}.title`)}
            subtitle={t(`reports.export.groupings.${grouping}.description`)}
            isChecked={grouping === groupBy}
            onPress={() => setGroupBy(grouping)}
          />
        ))}
      </View>
    </Sheet>
  )
}
