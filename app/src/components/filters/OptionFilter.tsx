import { Chip } from "components/controls/Chip"
import type { QueryState } from "components/feedback/QueryContent"
import { MultiOptionSheet } from "components/sheets/MultiOptionSheet"
import type { Option } from "components/sheets/OptionListSheet"
import { useDisclosure } from "hooks/useDisclosure"
import type { ReactElement } from "react"
import { joinDetails } from "utils/joinDetails"

export type FilterProps<Value> = {
  /** Empty means no filter. */
  values: Value[]
  onChange: (values: Value[]) => void
}

type OptionFilterProps<Value> = FilterProps<Value> & {
  title: string
  options: readonly Option<Value>[]
  optionsQuery?: QueryState<unknown>
}

/** A filter chip that opens a sheet of checkboxes. */
export function OptionFilter<Value extends string>(
  props: OptionFilterProps<Value>
): ReactElement {
  const { title, options, values } = props
  const sheet = useDisclosure()
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label)
    .join(", ")
  const countedTitle = joinDetails(
    title,
    values.length > 0 && String(values.length)
  )

  return (
    <>
      <Chip
        label={
          values.length === 1 && selectedLabels ? selectedLabels : countedTitle
        }
        accessibilityLabel={
          selectedLabels ? `${title}: ${selectedLabels}` : title
        }
        isSelected={values.length > 0}
        onPress={sheet.open}
      />
      {sheet.isOpen && <MultiOptionSheet {...props} onClose={sheet.close} />}
    </>
  )
}
