import { ScrollBody } from "components/layout/ScrollBody"
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefCallback,
  useContext,
  useRef,
} from "react"
import type { RefCallBack } from "react-hook-form"
import { Keyboard, type ScrollView, StyleSheet, View } from "react-native"
import { spacing } from "styles/tokens"

const ScrollToFieldContext = createContext<((field: View) => void) | null>(null)

/** The scrolling fields of a `Form`. */
export function FormBody({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const fieldsRef = useRef<View>(null)

  function scrollToField(field: View): void {
    Keyboard.dismiss()
    if (fieldsRef.current) {
      field.measureLayout(fieldsRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y })
      )
    }
  }

  return (
    <ScrollToFieldContext value={scrollToField}>
      <ScrollBody ref={scrollViewRef} contentStyle={styles.content}>
        <View ref={fieldsRef} style={styles.fields}>
          {children}
        </View>
      </ScrollBody>
    </ScrollToFieldContext>
  )
}

/**
 * A form focuses its first invalid field. For a field without a text input,
 * the returned ref makes that scroll the field into view.
 */
export function useScrollOnFocus(
  controllerRef: RefCallBack
): RefCallback<View> {
  const scrollToField = useContext(ScrollToFieldContext)
  return (view) => controllerRef(view && { focus: () => scrollToField?.(view) })
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  fields: { gap: spacing.lg },
})
