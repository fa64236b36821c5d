import type { Order, OrderPerson } from "@matula/domain/orders/schemas"
import { Caption } from "components/display/Caption"
import { ListRow } from "components/lists/ListRow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function OrderPersonRow({
  order,
  person,
}: {
  order: Order
  person: OrderPerson
}): ReactElement {
  const { t } = useTranslation()
  const isFromOtherTeam = person.teamId !== order.teamId
  return (
    <ListRow
      title={person.nameSnapshot}
      subtitle={
        isFromOtherTeam
          ? t("orders.fromTeam", { teamName: person.teamName })
          : undefined
      }
      trailing={<Caption>{person.registrationSnapshot}</Caption>}
    />
  )
}
