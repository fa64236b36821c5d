import type { Front } from "@matula/domain/fronts/schemas"
import { useNavigation } from "@react-navigation/native"
import { TextButton } from "components/controls/TextButton"
import { Avatar } from "components/display/Avatar"
import { Notice } from "components/feedback/Notice"
import { Field } from "components/forms/Field"
import { ListRow } from "components/lists/ListRow"
import { summarizeFronts } from "components/organization/summarizeFronts"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { SupplierWithUsers } from "services/api/organization"
import { joinDetails } from "utils/joinDetails"

type RestaurantUsersProps = { supplier: SupplierWithUsers; fronts: Front[] }

export function RestaurantUsers({
  supplier,
  fronts,
}: RestaurantUsersProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function grantAccess(): void {
    navigation.navigate("MembershipForm", {
      role: "restaurant",
      supplierId: supplier.id,
    })
  }

  return (
    <Field label={t("organization.supplier.users")}>
      {supplier.restaurantUsers.map(({ id, name, email, frontIds }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(
            email,
            frontIds.length > 0 && summarizeFronts(frontIds, fronts)
          )}
          onPress={() =>
            navigation.navigate("MembershipForm", { membershipId: id })
          }
        />
      ))}
      {supplier.restaurantUsers.length === 0 ? (
        <Notice
          message={t("organization.supplier.noUsers")}
          onPress={grantAccess}
        />
      ) : (
        <TextButton
          icon={Plus}
          label={t("organization.supplier.addUser")}
          onPress={grantAccess}
        />
      )}
    </Field>
  )
}
