import { execFile } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { promisify } from "node:util"

export const MAIN_SOURCE_SET = "app/android/app/src/main"

export const runCommand = promisify(execFile)

/** Resolves `segments` against the repository root. */
export function resolvePath(...segments: string[]) {
  return path.resolve(import.meta.dirname, "../..", ...segments)
}

export function readText(...segments: string[]) {
  return readFileSync(resolvePath(...segments), "utf8")
}

/** The absolute paths below `directory` that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((file) => pattern.test(file))
    .map((file) => resolvePath(directory, file))
}

/** Runs the React Native CLI as Gradle does, and returns its output. */
export async function runReactNativeCli(
  args: string[],
  variables: Record<string, string> = {}
) {
  const { stdout } = await runCommand(
    process.execPath,
    [resolvePath("node_modules/react-native/cli.js"), ...args],
    {
      cwd: resolvePath("app"),
      // Vitest sets NODE_ENV to "test", which Babel plugins would read.
      env: { ...process.env, NODE_ENV: undefined, ...variables },
    }
  )
  return stdout
}
