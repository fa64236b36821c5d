import { FilteredOrdersScreen } from "screens/orders/FilteredOrdersScreen/FilteredOrdersScreen"
import { OrderDetailScreen } from "screens/orders/OrderDetailScreen/OrderDetailScreen"

export const orderRoutes = {
  FilteredOrders: { screen: FilteredOrdersScreen, linking: "pedidos/lista" },
  OrderDetail: { screen: OrderDetailScreen, linking: "pedidos/:orderId" },
}
