import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import type { ReactElement } from "react"

import { TextButton } from "./TextButton"

type ExpandButtonProps = {
  label: string
  isExpanded: boolean
  onChange: (isExpanded: boolean) => void
}

export function ExpandButton({
  label,
  isExpanded,
  onChange,
}: ExpandButtonProps): ReactElement {
  return (
    <TextButton
      label={label}
      isExpanded={isExpanded}
      trailingIcon={isExpanded ? ChevronUp : ChevronDown}
      onPress={() => onChange(!isExpanded)}
    />
  )
}
