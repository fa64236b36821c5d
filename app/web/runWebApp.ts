import "./configureZod"
import "./styles.css"

import { createWebServices } from "platform/web/createWebServices"
import type { ReactNode } from "react"
import { AppRegistry } from "react-native"
import { APP_NAME, registerApp } from "registerApp"

import { enableSpaceActivation } from "./enableSpaceActivation"

export function runWebApp(signInAccessory?: ReactNode): void {
  const apiUrl = `${location.origin}/api`
  const platformServices = createWebServices(apiUrl)
  registerApp({ apiUrl, platformServices, signInAccessory })
  enableSpaceActivation()
  AppRegistry.runApplication(APP_NAME, {
    rootTag: document.getElementById("root"),
  })
}
