import { chromium, type Page } from "@playwright/test"
import { readFile } from "node:fs/promises"
import path from "node:path"

import { DISGUISES } from "@/core/settings/deviceSettings"

import playwrightConfig from "../playwright.config"

interface Variant {
  sizePixels: number
  css: string
}

const ICON_DIRECTORY = "apps/mobile/assets/icons"
/** A source has the 108-unit canvas of an adaptive icon, of which the middle 72 are visible. */
const CROP_CSS = "svg { scale: 1.5 }"

const VARIANTS: Record<string, Variant> = {
  square: { sizePixels: 1024, css: CROP_CSS },
  rounded: { sizePixels: 192, css: `${CROP_CSS} div { border-radius: 24% }` },
  foreground: { sizePixels: 432, css: "#background { display: none }" },
  background: { sizePixels: 432, css: "#foreground { display: none }" },
}

async function renderImage(
  page: Page,
  sourceName: string,
  outputName: string,
  { sizePixels, css }: Variant,
): Promise<void> {
  const svg = await readFile(path.join(ICON_DIRECTORY, sourceName), "utf8")
  const style = `body { margin: 0 } div { overflow: hidden } svg { display: block } ${css}`
  await page.setViewportSize({ width: sizePixels, height: sizePixels })
  await page.setContent(`<style>${style}</style><div>${svg}</div>`)
  await page.screenshot({ path: path.join(ICON_DIRECTORY, outputName), omitBackground: true })
}

/** Renders every PNG in `ICON_DIRECTORY` from its SVG source. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions)
  const page = await browser.newPage()
  for (const iconName of DISGUISES) {
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      await renderImage(page, `${iconName}/source.svg`, `${iconName}/${variantName}.png`, variant)
    }
  }
  await renderImage(page, "notification.svg", "notification.png", { sizePixels: 96, css: "" })
  await browser.close()
}

void renderIcons()
