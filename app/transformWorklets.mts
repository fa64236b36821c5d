import { transformAsync } from "@babel/core"
import type { Rolldown } from "vite"

/**
 * Runs the Babel plugin of Worklets on the photo viewer. In a browser, a
 * Reanimated hook needs that plugin or a dependency array in order to update.
 */
export function transformWorklets(): Rolldown.Plugin {
  return {
    name: "transform-worklets",
    transform: {
      filter: { id: /node_modules.react-native-gesture-image-viewer.lib/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          plugins: [
            ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
          ],
        })
        return result?.code
      },
    },
  }
}
