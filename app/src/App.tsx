import { ToastHost } from "components/feedback/ToastHost"
import { KeyboardAvoider } from "components/layout/KeyboardAvoider"
import type { Runtime } from "createRuntime"
import { RuntimeContext } from "hooks/useRuntime"
import { Navigation } from "navigation/Navigation"
import { type ReactElement, useEffect, useState } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { StatusBar, StyleSheet, View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { Provider } from "react-redux"
import { RecoveryScreen } from "screens/account/RecoveryScreen/RecoveryScreen"
import { colors } from "styles/tokens"

export function App({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    void runtime.ready.finally(() => setIsReady(true))
  }, [runtime])

  // Android shows its splash until the root view covers it.
  if (!isReady) {
    return null
  }
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <View style={styles.root}>
          <StatusBar barStyle="dark-content" />
          {/* In this order, the bottom inset is zero above the keyboard. */}
          <KeyboardAvoider>
            <SafeAreaProvider>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <Navigation />
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </KeyboardAvoider>
        </View>
      </Provider>
    </RuntimeContext>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
})
