import type { ReactElement } from "react"

export function SetupChecklist(): ReactElement | null {
  return null
}
