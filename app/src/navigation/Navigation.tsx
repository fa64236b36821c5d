import { createStaticNavigation, DefaultTheme } from "@react-navigation/native"
import { t } from "i18next"
import { type ReactElement, useState } from "react"
import { colors } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"

import { navigationRef } from "./navigationRef"
import { RootStack } from "./RootStack"
import { useRequestedOrder } from "./useRequestedOrder"

const StaticNavigation = createStaticNavigation(RootStack)

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
  },
}

// With the tabs as the initial route, a screen opened by URL can go back to them.
const linking = {
  enabled: true,
  prefixes: [],
  config: { initialRouteName: "Home" },
}

export function Navigation(): ReactElement {
  const [isReady, setIsReady] = useState(false)
  useRequestedOrder(isReady)

  return (
    <StaticNavigation
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
      documentTitle={{
        formatter: (options?: { title?: string }) =>
          joinDetails(options?.title, t("common.appName")),
      }}
    />
  )
}
