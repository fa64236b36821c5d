import { AuditLogScreen } from "screens/audit/AuditLogScreen/AuditLogScreen"
import { MealHistoryScreen } from "screens/mealHistory/MealHistoryScreen/MealHistoryScreen"

import { useCanReadReports, useIsAdmin } from "../conditions"

export const historyRoutes = {
  MealHistory: {
    if: useCanReadReports,
    screen: MealHistoryScreen,
    linking: "funcionarios/:employeeId/refeicoes",
  },
  AuditLog: {
    if: useIsAdmin,
    screen: AuditLogScreen,
    linking: "ajustes/alteracoes",
  },
}
