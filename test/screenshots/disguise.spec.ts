import { REAL_PIN, WRONG_PIN } from "@dev/testPins"

import { captureState } from "./captureState"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import {
  dragPointer,
  getCanvas,
  installWithDisguise,
  openDisguiseSettings,
  pressCalculatorKeys,
  type RelativePoint,
  selectOption,
  writeNote,
} from "../browser/support/disguiseFlows"

function samplePoints(getPoint: (progress: number) => RelativePoint): RelativePoint[] {
  return Array.from({ length: 33 }, (_, index) => getPoint(index / 32))
}

const HILLS: RelativePoint[] = [
  [0.1, 0.66],
  [0.34, 0.36],
  [0.52, 0.56],
  [0.66, 0.43],
  [0.9, 0.67],
]
const SUN = samplePoints((progress) => [
  0.7 + 0.1 * Math.cos(progress * 6.4),
  0.2 + 0.067 * Math.sin(progress * 6.4),
])
const WAVE = samplePoints((progress) => [
  0.13 + 0.74 * progress,
  0.76 + 0.016 * Math.sin(progress * 22),
])

async function startReminder(device: BrowserDevice, title: string): Promise<void> {
  await device.pressButton("New reminder")
  await device.page.getByRole("textbox", { name: "Title" }).fill(title)
}

test("settings", async ({ device }) => {
  await device.completeOnboarding()
  await openDisguiseSettings(device)
  await captureState(device, "disguise/settings-none")
  await selectOption(device, "Notes")
  await device.pressButton("Try Notes")
  await captureState(device, "disguise/settings-rehearsal-notes")
  await device.pressButton("Close")
  await selectOption(device, "Calculator")
  await captureState(device, "disguise/settings-selected")
  await device.pressButton("Try Calculator")
  await pressCalculatorKeys(device, `${WRONG_PIN}=`)
  await device.getText(/Wrong PIN/).waitFor()
  await captureState(device, "disguise/settings-rehearsal-wrong-pin")
  await pressCalculatorKeys(device, `${REAL_PIN}=`)
  await device.getButton("Turn on Calculator").waitFor()
  await captureState(device, "disguise/settings-confirmation")
  await device.pressButton("Turn on Calculator")
  await device.getText("In use").waitFor()
  await captureState(device, "disguise/settings-turned-on")
})

test("calculator", async ({ device }) => {
  await installWithDisguise(device, "Calculator")
  await device.pressButton("History")
  await captureState(device, "disguise/calculator-history-empty")
  await device.pressButton("Keypad")
  await pressCalculatorKeys(device, "1240*12+85=")
  await captureState(device, "disguise/calculator-result")
  await pressCalculatorKeys(device, "/0=")
  await captureState(device, "disguise/calculator-error")
  await pressCalculatorKeys(device, "987654321012*987654321*12345.678")
  await captureState(device, "disguise/calculator-long")
  await pressCalculatorKeys(device, "=2/3=")
  await device.pressButton("History")
  await captureState(device, "disguise/calculator-history")

  await device.pressButton("Keypad")
  // The vault never opens, which holds the pre-filled Lock on screen.
  await device.runOnDevice(({ services }) => {
    services.databaseDriver.openConnection = () => new Promise(() => undefined)
  })
  await pressCalculatorKeys(device, `${REAL_PIN}=`)
  await device.getText("Enter your PIN").waitFor()
  await captureState(device, "disguise/calculator-unlocking")
})

test("notes", async ({ device }) => {
  await installWithDisguise(device, "Notes")
  await captureState(device, "disguise/notes-empty")
  await writeNote(device, "قائمة التسوق", "حليب، خبز، قهوة")
  await writeNote(device, "", "Bike service\nRear brake pads, check the chain")
  await writeNote(device, "Things to pack for the weekend by the sea 🌊", "")
  await writeNote(
    device,
    "Lentil soup",
    "Soften onion and carrot.\nAdd cumin and stock.\n\nSimmer for 25 minutes, then finish with lemon.",
  )
  await captureState(device, "disguise/notes-list")
  await device.pressButton(/^Lentil soup/)
  await captureState(device, "disguise/notes-editor")
  await device.pressButton("Delete note")
  await captureState(device, "disguise/notes-deleted")
  await device.page.getByRole("textbox", { name: "Search" }).fill("passport")
  await captureState(device, "disguise/notes-no-results")
})

test("reminders", async ({ device }) => {
  await installWithDisguise(device, "Reminders")
  await captureState(device, "disguise/reminders-empty")
  await startReminder(device, "Renew bus pass")
  await captureState(device, "disguise/reminders-editor")
  await device.pressButton(/^Date/)
  await selectOption(device, "Next week")
  await captureState(device, "disguise/reminders-date")
  await device.pressButton(/^Time/)
  await selectOption(device, "18:00")
  await captureState(device, "disguise/reminders-time")
  await device.pressButton("Done")

  await startReminder(device, "Pay electricity bill")
  await device.pressButton(/^Date/)
  await device.pressButton("Previous month")
  await selectOption(device, "day 28")
  await device.pressButton("Done")
  for (const title of ["Water the plants", "Return library books", "Pick up parcel"]) {
    await startReminder(device, title)
    await device.pressButton("Done")
  }
  await device.page.getByRole("checkbox", { name: "Pick up parcel" }).click()
  await captureState(device, "disguise/reminders-list")
})

test("sketch pad", async ({ device }) => {
  await installWithDisguise(device, "Sketch pad")
  await captureState(device, "disguise/sketch-blank")
  await device.pressButton("Sketches")
  await captureState(device, "disguise/sketch-gallery-empty")
  await device.pressButton("New sketch")
  await dragPointer(getCanvas(device), HILLS)
  await selectOption(device, "Orange")
  await dragPointer(getCanvas(device), SUN)
  await selectOption(device, "Blue")
  await dragPointer(getCanvas(device), WAVE)
  await captureState(device, "disguise/sketch-drawing")
  await device.pressButton("Sketches")
  await device.pressButton("New sketch")
  await dragPointer(getCanvas(device), WAVE)
  await device.pressButton("Sketches")
  await captureState(device, "disguise/sketch-gallery")
})
