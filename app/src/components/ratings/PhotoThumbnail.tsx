import { Icon } from "components/display/Icon"
import ImageIcon from "lucide-react-native/icons/image"
import type { ReactElement, ReactNode } from "react"
import { Image, StyleSheet, View } from "react-native"
import { colors, radii } from "styles/tokens"

type PhotoThumbnailProps = {
  uri?: string
  /** Drawn over the photo. */
  children: ReactNode
}

/** A square that takes a third of a wrapping row on a phone. */
export function PhotoThumbnail({
  uri,
  children,
}: PhotoThumbnailProps): ReactElement {
  return (
    <View style={styles.thumbnail}>
      {uri !== undefined && (
        <>
          <Icon icon={ImageIcon} color="controlBorder" />
          <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
        </>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    width: "31.2%",
    maxWidth: 104,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
})
