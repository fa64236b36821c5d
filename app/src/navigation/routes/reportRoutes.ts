import { SupervisorReportsScreen } from "screens/reports/ReportsScreen/ReportsScreen"

import { useIsSupervisor } from "../conditions"

export const reportRoutes = {
  SupervisorReports: {
    if: useIsSupervisor,
    screen: SupervisorReportsScreen,
    linking: "pedidos/relatorios",
  },
}
