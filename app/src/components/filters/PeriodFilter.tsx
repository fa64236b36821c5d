import { formatPeriod } from "@matula/domain/format/dates"
import {
  type PeriodSelection,
  resolvePeriod,
} from "@matula/domain/time/calendar"
import { Chip } from "components/controls/Chip"
import { PeriodSheet } from "components/sheets/PeriodSheet"
import { useClock } from "hooks/useClock"
import { useDisclosure } from "hooks/useDisclosure"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type PeriodFilterProps = {
  selection: PeriodSelection | null
  onChange: (selection: PeriodSelection) => void
  /** Omitted when the screen always needs a period. */
  onClear?: () => void
}

export function PeriodFilter(props: PeriodFilterProps): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const sheet = useDisclosure()
  const title = t("common.period.title")
  const periodText =
    props.selection && formatPeriod(resolvePeriod(props.selection, today))

  return (
    <>
      <Chip
        label={periodText ?? title}
        accessibilityLabel={periodText ? `${title}: ${periodText}` : title}
        isSelected={periodText !== null}
        onPress={sheet.open}
      />
      {sheet.isOpen && <PeriodSheet {...props} onClose={sheet.close} />}
    </>
  )
}
