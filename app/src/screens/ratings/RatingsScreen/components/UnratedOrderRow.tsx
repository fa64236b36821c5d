import { formatCount } from "@matula/domain/format/counts"
import { orderTypeLabels } from "@matula/domain/format/labels"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { useNavigation } from "@react-navigation/native"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppSelector } from "store/hooks"
import { selectHasRatingDraft } from "store/ratingDrafts/slice"
import { joinDetails } from "utils/joinDetails"

export function UnratedOrderRow({
  order,
}: {
  order: OrderSummary
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasDraft = useAppSelector((state) =>
    selectHasRatingDraft(state, order.id)
  )
  return (
    <ListRow
      title={joinDetails(
        order.teamName,
        orderTypeLabels[order.type],
        t("orders.number", { orderNumber: order.orderNumber })
      )}
      subtitle={joinDetails(
        order.supplierName,
        formatCount(order.people.length, "person")
      )}
      onPress={() => navigation.navigate("RateMeal", { orderId: order.id })}
    >
      {hasDraft && (
        <Tag tone="warning" icon={Pencil} label={t("ratings.lists.draft")} />
      )}
    </ListRow>
  )
}
