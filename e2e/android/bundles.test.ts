import { mkdtempSync, rmSync, statSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { testLogins } from "../../dev/testLogins"
import {
  listFiles,
  readText,
  resolvePath,
  runCommand,
  runReactNativeCli,
} from "./project"

const API_URL = "https://matula.example/api"

const hermescDirectories: Record<string, string> = {
  "darwin-arm64": "osx-bin",
  "darwin-x64": "osx-bin",
  "linux-x64": "linux64-bin",
  "win32-x64": "win64-bin",
}
const hermescDirectory =
  hermescDirectories[`${process.platform}-${process.arch}`]

function listSources(sourceMapPath: string): string[] {
  return JSON.parse(readText(sourceMapPath)).sources
}

/** The repository's top-level directories that a source map has files of. */
function listSourceDirectories(sourceMapPath: string) {
  const directories = listSources(sourceMapPath).map((source) => {
    const sourcePath = resolvePath(path.dirname(sourceMapPath), source)
    return path.relative(resolvePath(), sourcePath).split(path.sep)[0]
  })
  return [...new Set(directories)]
}

describe("the Android release bundle", () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "matula-android-"))
  const bundlePath = path.join(outputDirectory, "index.android.bundle")
  const sourceMapPath = `${bundlePath}.map`

  beforeAll(async () => {
    await runReactNativeCli(
      [
        "bundle",
        "--platform=android",
        "--dev=false",
        "--minify=false",
        "--entry-file=index.js",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
      ],
      { MATULA_API_URL: API_URL }
    )
  })

  afterAll(() => rmSync(outputDirectory, { recursive: true }))

  // hermes-compiler has no binary for Linux on Arm.
  it.runIf(hermescDirectory)("compiles to Hermes bytecode", async () => {
    const bytecodePath = `${bundlePath}.hbc`

    await runCommand(
      resolvePath(
        `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`
      ),
      // The optimizer takes most of the time and rejects no source.
      ["-w", "-O0", "-emit-binary", "-out", bytecodePath, bundlePath]
    )

    expect(statSync(bytecodePath).size).toBeGreaterThan(0)
  })

  it("contains the address in MATULA_API_URL", () => {
    expect(readText(bundlePath).includes(`"${API_URL}"`)).toBe(true)
  })

  it.each([
    /zod.v4.core.schemas\./,
    /react-hook-form.dist.index\./,
    /\bredux-toolkit\./,
  ])("has one copy of %s", (modulePattern) => {
    const copies = listSources(sourceMapPath).filter((source) =>
      modulePattern.test(source)
    )

    expect(copies).toHaveLength(1)
  })

  it("has no module from dev/", () => {
    const directories = listSourceDirectories(sourceMapPath)

    expect(directories).toContain("app")
    expect(directories).not.toContain("dev")
  })
})

describe("the output of `npm run build`", () => {
  it("has no module from dev/ in the server", () => {
    const directories = listSourceDirectories("server/dist/main.js.map")

    expect(directories).toContain("server")
    expect(directories).not.toContain("dev")
  })

  // The web build has no source map; minification keeps these strings of dev/app.
  it.each([testLogins.supervisor.email, "/dev/code", "emitMessages"])(
    "does not have %s in the web bundle",
    (devString) => {
      const scripts = listFiles("app/dist", /\.js$/)

      expect(scripts).not.toEqual([])
      expect(
        scripts.filter((script) => readText(script).includes(devString))
      ).toEqual([])
    }
  )
})
