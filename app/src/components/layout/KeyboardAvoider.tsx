import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView } from "react-native"
import { layout } from "styles/layout"

/** An edge-to-edge Android window is not resized by the keyboard; this is. */
export function KeyboardAvoider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  )
}
