export function preventUnload(): () => void {
  const controller = new AbortController()
  addEventListener("beforeunload", (event) => event.preventDefault(), {
    signal: controller.signal,
  })
  return () => controller.abort()
}
