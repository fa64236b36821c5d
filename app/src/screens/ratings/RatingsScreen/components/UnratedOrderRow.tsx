import { formatCount } from "@matula/domain/format/counts"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { useNavigation } from "@react-navigation/native"
import { Tag } from "components/display/Tag"
import { ListRow } from "components/lists/ListRow"
import { formatOrderTitle } from "components/orders/formatOrderTitle"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useAppSelector } from "store/hooks"
import { selectHasRatingDraft } from "store/ratingDrafts/slice"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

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
      title={formatOrderTitle(order)}
      subtitle={joinDetails(
        truncateName(order.supplierName),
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
