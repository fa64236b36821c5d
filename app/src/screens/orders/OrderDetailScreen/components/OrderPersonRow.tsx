import { hasPermission } from "@matula/domain/access/permissions"
import type { Order, OrderPerson } from "@matula/domain/orders/schemas"
import { getMonthPeriod } from "@matula/domain/time/calendar"
import { useNavigation } from "@react-navigation/native"
import { Caption } from "components/display/Caption"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import { useRoleInCompany } from "hooks/useRoleInCompany"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { styles } from "../styles"

export function OrderPersonRow({
  order,
  person,
}: {
  order: Order
  person: OrderPerson
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // The route follows the selected company; the server follows the order's.
  const roles = [useSelectedCompany().role, useRoleInCompany(order.companyId)]
  const canOpenHistory = roles.every(
    (role) => role && hasPermission(role, "readReports")
  )

  function openMealHistory(): void {
    navigation.navigate("MealHistory", {
      employeeId: person.employeeId,
      ...getMonthPeriod(order.serviceDate),
    })
  }

  return (
    <ListRow
      title={person.nameSnapshot}
      trailing={
        <Caption align="right" style={styles.registration}>
          {person.registrationSnapshot}
        </Caption>
      }
      onPress={canOpenHistory ? openMealHistory : undefined}
    >
      {person.teamId !== order.teamId && (
        <Tag
          tone="info"
          icon={ArrowLeftRight}
          label={t("orders.fromTeam", { teamName: person.teamName })}
        />
      )}
    </ListRow>
  )
}
