import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { CodeScreen } from "screens/account/CodeScreen/CodeScreen"
import { CompanyPickerScreen } from "screens/account/CompanyPickerScreen/CompanyPickerScreen"
import { ProfileScreen } from "screens/account/ProfileScreen/ProfileScreen"
import { SignInScreen } from "screens/account/SignInScreen/SignInScreen"

import { CompanyBoundary } from "./CompanyBoundary"
import { useHasCompany, useIsSignedOut, useNeedsCompany } from "./conditions"
import { HomeTabs } from "./HomeTabs"
import { dashboardRoutes } from "./routes/dashboardRoutes"
import { employeeRoutes } from "./routes/employeeRoutes"
import { historyRoutes } from "./routes/historyRoutes"
import { membershipRoutes } from "./routes/membershipRoutes"
import { orderRoutes } from "./routes/orderRoutes"
import { organizationRoutes } from "./routes/organizationRoutes"
import { ratingRoutes } from "./routes/ratingRoutes"
import { reportRoutes } from "./routes/reportRoutes"
import { settingsRoutes } from "./routes/settingsRoutes"

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        SignIn: { screen: SignInScreen, linking: "entrar" },
        Code: { screen: CodeScreen, linking: "entrar/codigo" },
      },
    },
    NeedsCompany: {
      if: useNeedsCompany,
      screens: {
        CompanyPicker: { screen: CompanyPickerScreen, linking: "empresas" },
      },
    },
    SignedIn: {
      if: useHasCompany,
      screenLayout: ({ children }) => (
        <CompanyBoundary>{children}</CompanyBoundary>
      ),
      screens: {
        Home: HomeTabs,
        Profile: { screen: ProfileScreen, linking: "conta" },
        ...orderRoutes,
        ...historyRoutes,
        ...ratingRoutes,
        ...dashboardRoutes,
        ...reportRoutes,
        ...employeeRoutes,
        ...organizationRoutes,
        ...membershipRoutes,
        ...settingsRoutes,
      },
    },
  },
})

type RootStackType = typeof RootStack

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
