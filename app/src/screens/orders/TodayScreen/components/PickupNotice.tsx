import { Notice } from "components/feedback/Notice"
import { useCurrentUser } from "hooks/useCurrentUser"
import { useOpenOrder } from "hooks/useOpenOrder"
import { useOpenOrderList } from "hooks/useOpenOrderList"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import BellRing from "lucide-react-native/icons/bell-ring"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import {
  type OrderFilters,
  useListOrdersInfiniteQuery,
} from "services/api/orders"

/** Counts the supervisor's own orders that are ready and not yet picked up. */
export function PickupNotice(): ReactElement | null {
  const { t } = useTranslation()
  const openOrder = useOpenOrder()
  const openOrderList = useOpenOrderList()
  const filters: OrderFilters = {
    companyId: useSelectedCompany().companyIds,
    createdBy: [useCurrentUser().id],
    status: ["ready"],
  }
  const { currentData, hasNextPage } = useListOrdersInfiniteQuery(filters)
  const orders = currentData?.pages[0]?.items ?? []
  const [firstOrder] = orders
  const count = orders.length

  if (!firstOrder) {
    return null
  }
  return (
    <Notice
      tone="success"
      icon={BellRing}
      message={
        hasNextPage
          ? t("today.awaitingManyPickups", { count })
          : t("today.awaitingPickup", { count })
      }
      onPress={() =>
        count === 1
          ? openOrder(firstOrder.id)
          : openOrderList(t("today.pickupListTitle"), filters)
      }
    />
  )
}
