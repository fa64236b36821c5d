import { App } from "App"
import { createRuntime, type RuntimeOptions } from "createRuntime"
import type { ReactElement } from "react"
import { AppRegistry } from "react-native"

/** The component name that Android's MainActivity starts. */
export const APP_NAME = "Matula"

export function registerApp(options: RuntimeOptions): void {
  const runtime = createRuntime(options)

  function Root(): ReactElement {
    return <App runtime={runtime} />
  }
  AppRegistry.registerComponent(APP_NAME, () => Root)
}
