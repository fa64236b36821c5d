import { FrontDashboardScreen } from "screens/dashboard/FrontDashboardScreen/FrontDashboardScreen"
import { MissingOrdersScreen } from "screens/dashboard/MissingOrdersScreen/MissingOrdersScreen"

import { useIsManagementOrSpectator } from "../conditions"

export const dashboardRoutes = {
  FrontDashboard: {
    if: useIsManagementOrSpectator,
    screen: FrontDashboardScreen,
    linking: "painel/frentes/:frontId",
  },
  MissingOrders: {
    if: useIsManagementOrSpectator,
    screen: MissingOrdersScreen,
    linking: "painel/sem-pedido",
  },
}
