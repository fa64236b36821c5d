import type { Front } from "@matula/domain/fronts/schemas"
import type { Supplier } from "@matula/domain/suppliers/schemas"
import { TextButton } from "components/controls/TextButton"
import { showErrorToast, showSuccessToast } from "components/feedback/toasts"
import { ListRow } from "components/lists/ListRow"
import { summarizeFronts } from "components/organization/summarizeFronts"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useUpdateSupplierMutation } from "services/api/suppliers"
import { getErrorMessage } from "services/http/errors"

type OtherSupplierRowProps = {
  supplier: Supplier
  fronts: Front[]
  front: Front
}

/** A supplier that does not serve `front`, with a button that adds the front to it. */
export function OtherSupplierRow({
  supplier: { id, companyId, name, frontIds },
  fronts,
  front,
}: OtherSupplierRowProps): ReactElement {
  const { t } = useTranslation()
  const [updateSupplier, { isLoading }] = useUpdateSupplierMutation()

  async function addFront(): Promise<void> {
    const { error } = await updateSupplier({
      id,
      companyId,
      frontIds: [...frontIds, front.id],
    })
    if (error) {
      showErrorToast(getErrorMessage(error))
    } else {
      showSuccessToast(t("organization.suppliers.added", { name }))
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={summarizeFronts(frontIds, fronts)}
      trailing={
        <TextButton
          icon={Plus}
          label={t("organization.suppliers.add")}
          accessibilityLabel={t("organization.suppliers.addNamed", { name })}
          isDisabled={isLoading}
          onPress={addFront}
        />
      }
    />
  )
}
