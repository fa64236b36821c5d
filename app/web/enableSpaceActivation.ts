const CONTROL_SELECTOR = "[role=checkbox], [role=radio], [role=tab]"

/** React Native Web handles the space bar only for a button. */
export function enableSpaceActivation(): void {
  addEventListener("keydown", (event) => {
    const { key, repeat, target } = event
    if (
      key === " " &&
      target instanceof HTMLElement &&
      target.matches(CONTROL_SELECTOR)
    ) {
      event.preventDefault()
      if (!repeat) {
        target.click()
      }
    }
  })
}
