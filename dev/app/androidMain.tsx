import { createAndroidServices } from "../../app/src/platform/android/createAndroidServices"
import { registerApp } from "../../app/src/registerApp"
import { TestLogins } from "./TestLogins"

// `adb reverse` forwards this port to the development server.
const apiUrl = "http://localhost:3000/api"

registerApp({
  apiUrl,
  platformServices: createAndroidServices(apiUrl),
  signInAccessory: <TestLogins />,
})
