import { useRuntime } from "./useRuntime"

/** The prefix that turns a photo's path into the URL that Android needs. */
export function useServerOrigin(): string {
  return useRuntime().apiUrl.replace(/\/api$/, "")
}
