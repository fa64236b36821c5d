import { chromium } from "@playwright/test"
import sharp from "sharp"

import { getLaunchOptions } from "../../e2e/support/browser"
import { buildServer } from "../../server/src/buildServer"
import { createDatabase } from "../../server/src/database/createDatabase"
import { registerWebApp } from "../../server/src/http/registerWebApp"
import { ConsoleMailer } from "../server/ConsoleMailer"
import { createDevConfig } from "../server/createDevConfig"
import { createTemporaryDatabase } from "../server/databaseAdministration"
import { migrateAndSeed } from "../server/prepareDevDatabase"
import { captureScreens } from "./captureScreens"
import { composeScreenshots } from "./composeScreenshots"

const OUTPUT_PATH = "docs/screenshots.png"
const WEB_APP_DIRECTORY = new URL("../../app/dist", import.meta.url)
// A weekday morning late in a month, so that the queue and the chart are full.
const NOW = new Date("2027-01-28T06:27-03:00")

const browser = await chromium.launch(getLaunchOptions())
const database = await createTemporaryDatabase()
const db = createDatabase(database.url)
try {
  await migrateAndSeed(db, NOW)
  const config = createDevConfig(database.url)
  const mailer = new ConsoleMailer()
  const clock = { now: () => NOW }
  const server = await buildServer({ config, db, mailer, clock })
  await registerWebApp(server, WEB_APP_DIRECTORY)
  const origin = await server.listen({ host: config.host, port: 0 })

  const screenshots = await captureScreens({
    browser,
    origin,
    mailer,
    now: NOW,
  }).finally(() => server.close())
  await sharp(await composeScreenshots(browser, screenshots))
    .png({ palette: true, dither: 0 })
    .toFile(OUTPUT_PATH)
  console.log(`Wrote ${OUTPUT_PATH}`)
} finally {
  await browser.close()
  await db.destroy()
  await database.drop()
}
