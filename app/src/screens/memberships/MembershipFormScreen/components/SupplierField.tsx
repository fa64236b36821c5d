import type { Front } from "@matula/domain/fronts/schemas"
import type { Supplier } from "@matula/domain/suppliers/schemas"
import { useNavigation } from "@react-navigation/native"
import { Notice } from "components/feedback/Notice"
import { FormSelectField } from "components/forms/FormSelectField"
import { summarizeFronts } from "components/organization/summarizeFronts"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { joinDetails } from "utils/joinDetails"

type SupplierFieldProps = { suppliers: Supplier[]; fronts: Front[] }

/** Names can repeat, so each option also shows its phone and its fronts. */
export function SupplierField({
  suppliers,
  fronts,
}: SupplierFieldProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      <FormSelectField
        name="supplierId"
        label={t("common.supplier")}
        options={suppliers.map(({ id, name, active, phone, frontIds }) => ({
          value: id,
          label: name,
          description: active
            ? joinDetails(phone, summarizeFronts(frontIds, fronts))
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
