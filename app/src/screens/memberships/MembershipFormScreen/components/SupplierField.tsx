import type { Supplier } from "@matula/domain/suppliers/schemas"
import { useNavigation } from "@react-navigation/native"
import { Notice } from "components/feedback/Notice"
import { FormSelectField } from "components/forms/FormSelectField"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function SupplierField({
  suppliers,
}: {
  suppliers: Supplier[]
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      <FormSelectField
        name="supplierId"
        label={t("common.supplier")}
        options={suppliers.map(({ id, name, active }) => ({
          value: id,
          label: name,
          description: active
            ? undefined
            : t("organization.supplier.deactivated"),
        }))}
      />
      {suppliers.length === 0 && (
        <Notice
          message={t("memberships.form.noSuppliers")}
          onPress={() => navigation.navigate("SupplierForm")}
        />
      )}
    </>
  )
}
