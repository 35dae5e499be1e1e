import { expect, type Locator } from "@playwright/test"

import { REAL_PIN } from "@dev/testPins"

import type { BrowserDevice } from "./BrowserDevice"
import { listKeyLabels } from "../../support/disguise/calculatorKeys"

/** Shares of an element's width and height. */
export type RelativePoint = [x: number, y: number]

export function getCanvas({ page }: BrowserDevice): Locator {
  return page.getByRole("img", { name: "Drawing area" })
}

export async function pressCalculatorKeys(device: BrowserDevice, keys: string): Promise<void> {
  for (const label of listKeyLabels(keys)) await device.pressButton(label)
}

export async function selectOption({ page }: BrowserDevice, name: string): Promise<void> {
  await page.getByRole("radio", { name }).click()
}

async function longPressTitle(device: BrowserDevice, name: string): Promise<void> {
  await device.longPress(device.page.getByRole("heading", { name, exact: true }))
}

export async function openDisguiseSettings(device: BrowserDevice): Promise<void> {
  await device.selectTab("Settings")
  await device.pressButton(/^Disguise/)
}

/** Goes from a fresh install to the locked disguise, through Settings and the rehearsal. */
export async function installWithDisguise(device: BrowserDevice, name: string): Promise<void> {
  await device.completeOnboarding()
  await openDisguiseSettings(device)
  await selectOption(device, name)
  await device.pressButton(`Try ${name}`)
  if (name === "Calculator") await pressCalculatorKeys(device, `${REAL_PIN}=`)
  else await longPressTitle(device, name)
  await device.pressButton(`Turn on ${name}`)
  await expect(device.getText("In use")).toBeVisible()
  await device.pressButton("Back")
  await device.pressButton("Lock")
}

export async function dragPointer(target: Locator, points: RelativePoint[]): Promise<void> {
  const box = await target.boundingBox()
  if (!box) throw new Error("target is not visible")
  const { mouse } = target.page()
  for (const [index, [x, y]] of points.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 2 })
    if (index === 0) await mouse.down()
  }
  await mouse.up()
}

export async function writeNote(device: BrowserDevice, title: string, body: string): Promise<void> {
  await device.pressButton("New note")
  await device.page.getByRole("textbox", { name: "Title" }).fill(title)
  await device.page.getByRole("textbox", { name: "Note" }).fill(body)
  await device.pressButton("Done")
}
