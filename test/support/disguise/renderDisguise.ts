import { act, fireEvent, screen } from "@testing-library/react-native"

import { changeDisguise } from "@/core/disguise/changeDisguise"
import type { Disguise } from "@/core/settings/deviceSettings"
import type { LifecycleState } from "@/services/appLifecycle"
import { REAL_PIN } from "@dev/testPins"

import { launchApp } from "../renderApp"
import { createTestDevice, type TestDevice } from "../TestDevice"
import { listKeyLabels } from "./calculatorKeys"

/** Creates a phone whose vault is unlocked and whose disguise is on. */
export async function createDisguiseFixture(disguise: Disguise, pin = REAL_PIN) {
  const device = await createTestDevice()
  const vault = await device.createVault(pin)
  await changeDisguise(vault, disguise)
  return { device, vault, services: device.services }
}

/** Cold-starts the app under `disguise`. */
export async function launchDisguise(disguise: Disguise, pin = REAL_PIN): Promise<TestDevice> {
  const { device } = await createDisguiseFixture(disguise, pin)
  await launchApp(device)
  return device
}

export function pressCalculatorKeys(symbols: string): void {
  for (const label of listKeyLabels(symbols)) fireEvent.press(screen.getByLabelText(label))
}

export function getCalculatorDisplay() {
  return screen.getByTestId("calculator-display", { includeHiddenElements: true })
}

export async function longPressTitle(name: string): Promise<void> {
  const title = await screen.findByRole("heading", { name })
  await act(async () => fireEvent(title, "longPress"))
}

export async function setLifecycleStates(
  { services }: TestDevice,
  ...states: LifecycleState[]
): Promise<void> {
  for (const state of states) await act(async () => services.appLifecycle.setState(state))
}
