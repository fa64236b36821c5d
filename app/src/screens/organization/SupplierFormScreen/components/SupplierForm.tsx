import { zodResolver } from "@hookform/resolvers/zod"
import { parsePhone } from "@matula/domain/suppliers/parsePhone"
import type { Supplier, SupplierFields } from "@matula/domain/suppliers/schemas"
import { Form } from "components/forms/Form"
import { FormTextField } from "components/forms/FormTextField"
import { FrontsField } from "components/forms/FrontsField"
import { DeactivateButton } from "components/organization/DeactivateButton"
import { InactiveNotice } from "components/organization/InactiveNotice"
import { useSaveRecord } from "hooks/useSaveRecord"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Organization, SupplierWithUsers } from "services/api/organization"
import {
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
} from "services/api/suppliers"

import { supplierFormSchema, toFormValues } from "../supplierFormSchema"
import { OwnPriceFields } from "./OwnPriceFields"
import { RestaurantUsers } from "./RestaurantUsers"

type SupplierFormProps = {
  organization: Organization
  supplier: SupplierWithUsers | undefined
  /** The front that a new supplier serves. */
  initialFrontId: string | undefined
}

export function SupplierForm({
  organization: { companyId, fronts },
  supplier,
  initialFrontId,
}: SupplierFormProps): ReactElement {
  const { t } = useTranslation()
  const [createSupplier] = useCreateSupplierMutation()
  const [updateSupplier] = useUpdateSupplierMutation()
  const initialFront = fronts.find(({ id }) => id === initialFrontId)
  const form = useForm({
    resolver: zodResolver(supplierFormSchema),
    values: toFormValues(
      supplier ?? { frontIds: initialFront && [initialFront.id] }
    ),
    resetOptions: { keepDirtyValues: true },
  })

  const saveSupplier = useSaveRecord<SupplierFields, Supplier>(supplier?.id, {
    createRecord: (fields) => createSupplier({ companyId, ...fields }).unwrap(),
    updateRecord: (fields) => updateSupplier({ companyId, ...fields }).unwrap(),
  })

  function setActive({ id }: Supplier, active: boolean): Promise<Supplier> {
    return updateSupplier({ id, companyId, active }).unwrap()
  }

  return (
    <Form
      form={form}
      submitLabel={
        supplier ? t("common.save") : t("organization.supplier.create")
      }
      successMessage={
        supplier
          ? t("organization.supplier.saved")
          : t("organization.supplier.created")
      }
      errorFields={{ shared_supplier_name: "name" }}
      onSubmit={saveSupplier}
    >
      {supplier?.active === false && (
        <InactiveNotice
          kind="supplier"
          onReactivate={() => setActive(supplier, true)}
        />
      )}
      <FormTextField
        name="name"
        label={t("organization.supplier.name")}
        autoCapitalize="words"
        autoFocus={!supplier}
        nextFieldName="phone"
      />
      <FormTextField
        name="phone"
        label={t("organization.supplier.phone")}
        placeholder={t("organization.supplier.phonePlaceholder")}
        hint={t("organization.supplier.phoneHint")}
        inputMode="tel"
        formatOnBlur={parsePhone}
      />
      {supplier?.active && (
        <RestaurantUsers supplier={supplier} fronts={fronts} />
      )}
      <FrontsField
        name="frontIds"
        fronts={fronts}
        label={t("organization.supplier.fronts")}
        hint={t("organization.supplier.frontsHint")}
      />
      <OwnPriceFields companyId={companyId} />
      {supplier?.active && (
        <DeactivateButton
          kind="supplier"
          name={supplier.name}
          onDeactivate={() => setActive(supplier, false)}
        />
      )}
    </Form>
  )
}
