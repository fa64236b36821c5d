import { OfflineBanner } from "components/feedback/OfflineBanner"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { type Edge, SafeAreaView } from "react-native-safe-area-context"
import { layout } from "styles/layout"
import { colors } from "styles/tokens"

type ScreenProps = { children: ReactNode; edges?: Edge[] }

/** The safe area, the offline banner and the maximum content width. */
export function Screen({ children, edges }: ScreenProps): ReactElement {
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      <OfflineBanner />
      <View role="main" style={[layout.fill, layout.contentWidth]}>
        {children}
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
})
