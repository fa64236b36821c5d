import { BreakdownScreen } from "screens/reports/BreakdownScreen/BreakdownScreen"
import { SupervisorReportsScreen } from "screens/reports/ReportsScreen/SupervisorReportsScreen"
import { StatementScreen } from "screens/reports/StatementScreen/StatementScreen"

import { useCanReadReports, useIsSupervisor } from "../conditions"

export const reportRoutes = {
  SupervisorReports: {
    if: useIsSupervisor,
    screen: SupervisorReportsScreen,
    linking: "pedidos/relatorios",
  },
  ReportBreakdown: {
    if: useCanReadReports,
    screen: BreakdownScreen,
    linking: "relatorios/detalhamento",
  },
  SupplierStatement: {
    if: useCanReadReports,
    screen: StatementScreen,
    linking: "relatorios/medicao",
  },
}
