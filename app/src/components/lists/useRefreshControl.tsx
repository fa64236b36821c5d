import { type ReactElement, useState } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { colors } from "styles/tokens"

/** Its spinner shows only for a pull, not for a live update. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true)
    await onRefresh?.()
    setIsRefreshing(false)
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
      />
    )
  )
}
