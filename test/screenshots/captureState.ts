import { expect, type Page } from "@playwright/test"
import axe from "axe-core"

import type { BrowserDevice } from "../browser/support/BrowserDevice"

const SETTLE_MS = 200
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
]

/** Saves `screenshots/NAME.THEME-WIDTH.png` for both themes and sizes, and audits accessibility. */
export async function captureState({ page }: BrowserDevice, name: string): Promise<void> {
  await page.bringToFront()
  const devTools = await page.context().newCDPSession(page)
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme })
    for (const { viewport, insets } of PHONES) {
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets })
      await page.setViewportSize(viewport)
      await page.waitForTimeout(SETTLE_MS)
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}-${viewport.width}.png` })
    }
    expect.soft(await findViolations(page), `${name} in the ${colorScheme} theme`).toEqual([])
  }
}

async function findViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source)
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ["wcag2a", "wcag2aa", "wcag21aa", "wcag22aa"],
      resultTypes: ["violations"],
      // These two concern keyboards and captioned web video, not a phone's own photos and lists.
      rules: {
        "scrollable-region-focusable": { enabled: false },
        "video-caption": { enabled: false },
      },
    })
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    )
  })
}
