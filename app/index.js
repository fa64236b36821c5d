import { createAndroidServices } from "./src/platform/android/createAndroidServices"
import { registerApp } from "./src/registerApp"

// Babel inlines this variable when the release bundle is built.
const apiUrl = process.env.MATULA_API_URL

registerApp({ apiUrl, platformServices: createAndroidServices(apiUrl) })
