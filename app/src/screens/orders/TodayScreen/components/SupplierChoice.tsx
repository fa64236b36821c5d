import type { Roster } from "@matula/domain/rosters/schemas"
import { Caption } from "components/display/Caption"
import { SelectionRow } from "components/lists/SelectionRow"
import Store from "lucide-react-native/icons/store"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ReviewDetailRow } from "./ReviewDetailRow"

type SupplierChoiceProps = {
  suppliers: Roster["suppliers"]
  selectedId: string | undefined
  onChange: (supplierId: string) => void
}

export function SupplierChoice({
  suppliers,
  selectedId,
  onChange,
}: SupplierChoiceProps): ReactElement {
  const { t } = useTranslation()
  const [firstSupplier] = suppliers
  if (firstSupplier && suppliers.length === 1) {
    return (
      <ReviewDetailRow
        icon={Store}
        label={t("common.supplier")}
        value={firstSupplier.name}
      />
    )
  }

  const label = t("today.reviewSheet.chooseSupplier")
  return (
    <View role="radiogroup" aria-label={label}>
      <Caption color={selectedId ? "textSecondary" : "primary"}>
        {label}
      </Caption>
      {suppliers.map(({ id, name }) => (
        <SelectionRow
          key={id}
          role="radio"
          title={name}
          isChecked={id === selectedId}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  )
}
