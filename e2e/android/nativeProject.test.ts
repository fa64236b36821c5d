import { existsSync } from "node:fs"
import path from "node:path"

import { brandColors, LOGO_PATH } from "@matula/domain/brand"
import { expect, it } from "vitest"

import appManifest from "../../app/package.json"
import {
  listFiles,
  MAIN_SOURCE_SET,
  readText,
  resolvePath,
  runReactNativeCli,
} from "./project"

const androidManifest = readText(MAIN_SOURCE_SET, "AndroidManifest.xml")

const nativeDependencies = Object.keys(appManifest.dependencies).filter(
  (name) => existsSync(resolvePath("node_modules", name, "android/src"))
)

/** The first capture group of each match. */
function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => String(match[1]))
}

it("autolinks every native dependency", async () => {
  const { dependencies } = JSON.parse(await runReactNativeCli(["config"]))

  const linkedDependencies = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms.android
  )

  expect(linkedDependencies).toContain("react-native-screens")
  expect(linkedDependencies).toEqual(nativeDependencies)
})

it.each([
  "settings.gradle",
  "build.gradle",
  "app/build.gradle",
  "app/release.gradle",
])("has only existing paths in %s", (gradleFile) => {
  const gradlePath = resolvePath("app/android", gradleFile)

  const paths = listMatches(readText(gradlePath), /"(\.\.?\/[^"]+)"/g).map(
    (relativePath) => path.resolve(path.dirname(gradlePath), relativePath)
  )

  expect(paths).not.toEqual([])
  expect(paths.filter((filePath) => !existsSync(filePath))).toEqual([])
})

it("declares or removes each permission in a dependency's manifest", () => {
  const permissions = nativeDependencies
    .flatMap((name) =>
      listFiles(`node_modules/${name}/android/src/main`, /Manifest\w*\.xml$/)
    )
    .flatMap((file) =>
      listMatches(readText(file), /("android\.permission\.\w+")/g)
    )

  expect(permissions).not.toEqual([])
  expect(
    permissions.filter((permission) => !androidManifest.includes(permission))
  ).toEqual([])
})

it("defines each resource that its XML files reference", () => {
  const files = listFiles(MAIN_SOURCE_SET, /\.xml$/)
  const xml = files.map((file) => readText(file)).join("\n")

  const definedNames = [
    ...files.map((file) => path.basename(file, ".xml")),
    ...listMatches(xml, /<(?:color|string|style) name="(\w+)"/g),
  ]
  // AppCompat defines the resources with the abc_ prefix.
  const referencedNames = listMatches(xml, /@\w+\/(?!abc_)(\w+)/g)

  expect(definedNames).toEqual(expect.arrayContaining(referencedNames))
})

it("bundles exactly the fonts of the typography", () => {
  const fontNames = listFiles(`${MAIN_SOURCE_SET}/assets/fonts`, /\.ttf$/).map(
    (file) => path.basename(file, ".ttf")
  )
  const fontFamilies = listMatches(
    readText("app/src/styles/typography.ts"),
    /"(Montserrat-\w+)"/g
  )

  expect(fontNames.toSorted()).toEqual(fontFamilies.toSorted())
})

it.each([
  ["strings.xml", LOGO_PATH],
  ["colors.xml", brandColors.primary],
])("has the brand's value in %s", (resourceFile, value) => {
  expect(readText(MAIN_SOURCE_SET, "res/values", resourceFile)).toContain(value)
})

it("starts the component that JavaScript registers", () => {
  const [appName] = listMatches(
    readText("app/src/registerApp.tsx"),
    /APP_NAME = ("\w+")/g
  )

  expect(
    readText(MAIN_SOURCE_SET, "java/br/com/matula/MainActivity.kt")
  ).toContain(`getMainComponentName(): String = ${appName}`)
})
