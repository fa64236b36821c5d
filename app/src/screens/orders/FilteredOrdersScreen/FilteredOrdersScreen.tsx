import { formatPeriod } from "@matula/domain/format/dates"
import type { StaticScreenProps } from "@react-navigation/native"
import { StackScreen } from "components/layout/StackScreen"
import { OrderBrowser } from "components/orders/OrderBrowser"
import {
  parseRouteParams,
  type RouteParams,
} from "navigation/filterRouteParams"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function FilteredOrdersScreen({
  route,
}: StaticScreenProps<RouteParams | undefined>): ReactElement {
  const { t } = useTranslation()
  const filters = parseRouteParams(route.params ?? {})
  const { startDate, endDate } = filters ?? {}
  const title = filters && route.params?.title

  return (
    <StackScreen
      title={title ?? t("orders.title")}
      subtitle={startDate && endDate && formatPeriod({ startDate, endDate })}
    >
      <OrderBrowser fixedFilters={filters} />
    </StackScreen>
  )
}
