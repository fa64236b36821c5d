import type { ComponentProps, ReactElement } from "react"

import { Text } from "./Text"

/** Small secondary text. */
export function Caption(props: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="caption" color="textSecondary" {...props} />
}
