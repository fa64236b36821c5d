import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { loadDraggableSurface } from "components/sheets/sheetSurface"
import { useIsWideLayout } from "hooks/useIsWideLayout"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { ProfileTabScreen } from "screens/account/ProfileScreen/ProfileScreen"
import { DashboardScreen } from "screens/dashboard/DashboardScreen/DashboardScreen"
import { EmployeesScreen } from "screens/employees/EmployeesScreen/EmployeesScreen"
import { MembershipsScreen } from "screens/memberships/MembershipsScreen/MembershipsScreen"
import { HistoryScreen } from "screens/orders/HistoryScreen/HistoryScreen"
import { OrdersScreen } from "screens/orders/OrdersScreen/OrdersScreen"
import { QueueScreen } from "screens/orders/QueueScreen/QueueScreen"
import { TodayScreen } from "screens/orders/TodayScreen/TodayScreen"
import { OrganizationScreen } from "screens/organization/OrganizationScreen/OrganizationScreen"
import { FeedbackScreen } from "screens/ratings/FeedbackScreen/FeedbackScreen"
import { RatingsScreen } from "screens/ratings/RatingsScreen/RatingsScreen"
import { ReportsScreen } from "screens/reports/ReportsScreen/ReportsScreen"
import { SettingsScreen } from "screens/settings/SettingsScreen/SettingsScreen"

import {
  useHasOrdersTab,
  useHasReportsTab,
  useIsAdmin,
  useIsManagementOrSpectator,
  useIsRestaurant,
  useIsSupervisor,
} from "./conditions"
import { TabBar } from "./TabBar"
import type { TabName } from "./TabBarItem"

/** A role's home is the first tab that it has. */
export const HomeTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Today: { if: useIsSupervisor, screen: TodayScreen, linking: "hoje" },
    Queue: { if: useIsRestaurant, screen: QueueScreen, linking: "fila" },
    Dashboard: {
      if: useIsManagementOrSpectator,
      screen: DashboardScreen,
      linking: "painel",
    },
    Employees: {
      if: useIsAdmin,
      screen: EmployeesScreen,
      linking: "funcionarios",
    },
    Organization: {
      if: useIsAdmin,
      screen: OrganizationScreen,
      linking: "equipes",
    },
    Memberships: {
      if: useIsAdmin,
      screen: MembershipsScreen,
      linking: "usuarios",
    },
    Settings: { if: useIsAdmin, screen: SettingsScreen, linking: "ajustes" },
    Orders: { if: useHasOrdersTab, screen: OrdersScreen, linking: "pedidos" },
    History: {
      if: useIsRestaurant,
      screen: HistoryScreen,
      linking: "historico",
    },
    Ratings: {
      if: useIsSupervisor,
      screen: RatingsScreen,
      linking: "avaliacoes",
    },
    Feedback: {
      if: useIsRestaurant,
      screen: FeedbackScreen,
      linking: "avaliacoes-recebidas",
    },
    Reports: {
      if: useHasReportsTab,
      screen: ReportsScreen,
      linking: "relatorios",
    },
    ProfileTab: {
      if: useIsSupervisor,
      screen: ProfileTabScreen,
      linking: "perfil",
    },
  },
}).with(function ResponsiveTabs({ Navigator }) {
  const { t } = useTranslation()
  const tabBarPosition = useIsWideLayout() ? "left" : "bottom"

  useEffect(() => {
    void loadDraggableSurface()
  }, [])

  return (
    <Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarPosition,
        title: t(`tabs.${route.name as TabName}`),
      })}
    />
  )
})
