import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii } from "styles/tokens"

import { Text } from "./Text"

function getInitials(name: string): string {
  const initials = name.split(" ").map((word) => Array.from(word)[0])
  const lastInitial = initials.length > 1 ? initials.at(-1) : ""
  return [initials[0], lastInitial].join("").toUpperCase()
}

export function Avatar({
  name,
  isLarge = false,
}: {
  name: string
  isLarge?: boolean
}): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text
        variant={isLarge ? "figure" : "captionStrong"}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  large: { width: 64, height: 64 },
})
