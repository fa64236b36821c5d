import Toast from "react-native-toast-message"

export function showSuccessToast(message: string): void {
  Toast.show({ type: "success", text1: message, visibilityTime: 2500 })
}

export function showErrorToast(message: string): void {
  Toast.show({ type: "error", text1: message, visibilityTime: 6000 })
}

/** The in-app banner for a live event. */
export function showEventToast(
  { title, body }: { title: string; body: string },
  onPress: () => void
): void {
  Toast.show({
    type: "event",
    text1: title,
    text2: body,
    visibilityTime: 6000,
    onPress,
  })
}
