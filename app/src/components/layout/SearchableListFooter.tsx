import { useIsKeyboardVisible } from "hooks/useIsKeyboardVisible"
import type { ReactElement, ReactNode } from "react"

import { Footer } from "./Footer"

/** Hidden while the keyboard is open, to leave room for the search results. */
export function SearchableListFooter({
  children,
}: {
  children: ReactNode
}): ReactElement | null {
  return useIsKeyboardVisible() ? null : <Footer>{children}</Footer>
}
