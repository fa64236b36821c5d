import { brandColors } from "@matula/domain/brand"
import type { Browser } from "@playwright/test"

const STYLES = `
  main { display: flex; width: max-content; gap: 36px; }
  img {
    padding: 28px 0 14px;
    border: 10px solid ${brandColors.text};
    border-radius: 52px;
    background: ${brandColors.background};
  }`

/** Returns a PNG of the screenshots in a row, each in a phone's frame. */
export async function composeScreenshots(
  browser: Browser,
  screenshots: Buffer[]
): Promise<Buffer> {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString("base64")}">`
  )
  const page = await browser.newPage()
  await page.setContent(
    `<style>${STYLES}</style><main>${images.join("")}</main>`
  )
  return page.getByRole("main").screenshot({ omitBackground: true })
}
