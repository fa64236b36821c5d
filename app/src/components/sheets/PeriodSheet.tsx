import { formatPeriod } from "@matula/domain/format/dates"
import { MAX_REPORT_DAYS } from "@matula/domain/limits"
import {
  countPeriodDays,
  PERIOD_PRESETS,
  type PeriodSelection,
  resolvePeriod,
} from "@matula/domain/time/calendar"
import { SegmentedControl } from "components/controls/SegmentedControl"
import { Notice } from "components/feedback/Notice"
import { useClock } from "hooks/useClock"
import isEqual from "lodash/isEqual"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { FilterButtons } from "./FilterButtons"
import { MonthCalendar } from "./MonthCalendar"
import { Sheet } from "./Sheet"

type PeriodSheetProps = {
  selection: PeriodSelection | null
  onChange: (selection: PeriodSelection) => void
  /** Offers "Limpar", for a list that needs no period. */
  onClear?: () => void
  onClose: () => void
}

/** A preset applies at once. In the calendar, two presses make a range. */
export function PeriodSheet({
  selection,
  onChange,
  onClear,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const [period, setPeriod] = useState(
    resolvePeriod(selection ?? "today", today)
  )
  const [isAwaitingEndDate, setIsAwaitingEndDate] = useState(false)
  const isTooLong = countPeriodDays(period) > MAX_REPORT_DAYS
  // While its dates are unchanged, a preset keeps following the current date.
  const selectedPreset =
    typeof selection === "string" &&
    isEqual(period, resolvePeriod(selection, today))
      ? selection
      : null

  function selectDate(date: string): void {
    const firstDate = isAwaitingEndDate ? period.startDate : date
    setPeriod(
      date < firstDate
        ? { startDate: date, endDate: firstDate }
        : { startDate: firstDate, endDate: date }
    )
    setIsAwaitingEndDate(!isAwaitingEndDate)
  }

  function applySelection(newSelection: PeriodSelection): void {
    onClose()
    onChange(newSelection)
  }

  function clearSelection(): void {
    onClose()
    onClear?.()
  }

  const footer = (
    <>
      {isTooLong && (
        <Notice
          tone="error"
          message={t("common.period.tooLong", { count: MAX_REPORT_DAYS })}
        />
      )}
      <FilterButtons
        isApplyDisabled={isTooLong}
        onApply={() => applySelection(selectedPreset ?? period)}
        onClear={onClear && clearSelection}
      />
    </>
  )
  const subtitle = isAwaitingEndDate
    ? t("common.period.chooseEndDate", { startDate: formatPeriod(period) })
    : formatPeriod(period)

  return (
    <Sheet
      title={t("common.period.title")}
      subtitle={subtitle}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel={t("common.period.presetsLabel")}
        options={PERIOD_PRESETS.map((value) => ({
          value,
          label: t(`common.period.presets.${value}`),
        }))}
        value={selectedPreset}
        onChange={applySelection}
      />
      <MonthCalendar period={period} today={today} onPressDate={selectDate} />
    </Sheet>
  )
}
