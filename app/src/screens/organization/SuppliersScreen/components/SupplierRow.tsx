import type { Front } from "@matula/domain/fronts/schemas"
import { selectAvailableSuppliers } from "@matula/domain/suppliers/selectAvailableSuppliers"
import { useNavigation } from "@react-navigation/native"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import { summarizeFronts } from "components/organization/summarizeFronts"
import Check from "lucide-react-native/icons/check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Organization, SupplierWithUsers } from "services/api/organization"
import { joinDetails } from "utils/joinDetails"

type SupplierRowProps = {
  supplier: SupplierWithUsers
  organization: Organization
  front: Front | undefined
}

export function SupplierRow({
  supplier,
  organization: { fronts, suppliers },
  front,
}: SupplierRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function renderTag(): ReactElement | null {
    if (supplier.active && supplier.restaurantUsers.length === 0) {
      return (
        <Tag
          tone="warning"
          icon={TriangleAlert}
          label={t("organization.suppliers.noUser")}
        />
      )
    }
    if (!front || !supplier.active) {
      return null
    }
    return selectAvailableSuppliers(suppliers, front.id).includes(supplier) ? (
      <Tag
        tone="success"
        icon={Check}
        label={t("organization.suppliers.receivesOrders")}
      />
    ) : (
      <Tag
        tone="neutral"
        label={t("organization.suppliers.receivesNoOrders")}
      />
    )
  }

  return (
    <ListRow
      title={supplier.name}
      titleColor={supplier.active ? "text" : "textSecondary"}
      subtitle={joinDetails(
        summarizeFronts(supplier.frontIds, fronts),
        supplier.pricesCents && t("organization.suppliers.ownPrices")
      )}
      onPress={() =>
        navigation.navigate("SupplierForm", { supplierId: supplier.id })
      }
    >
      {renderTag()}
    </ListRow>
  )
}
