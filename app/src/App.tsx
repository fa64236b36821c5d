import { ToastHost } from "components/feedback/ToastHost"
import { KeyboardAvoider } from "components/layout/KeyboardAvoider"
import type { Runtime } from "createRuntime"
import { RuntimeContext } from "hooks/useRuntime"
import { Navigation } from "navigation/Navigation"
import { type ReactElement, useEffect, useState } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { StatusBar } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { Provider } from "react-redux"
import { RecoveryScreen } from "screens/account/RecoveryScreen/RecoveryScreen"

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    void runtime.ready.finally(() => setIsReady(true))
  }, [runtime])

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <KeyboardAvoider>{isReady && <Navigation />}</KeyboardAvoider>
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </RuntimeContext>
  )
}
