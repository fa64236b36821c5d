import { useWindowDimensions } from "react-native"
import { sizes } from "styles/tokens"

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutWidth
}
