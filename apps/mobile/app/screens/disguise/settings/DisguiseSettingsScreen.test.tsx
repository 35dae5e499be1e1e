import { screen } from "@testing-library/react-native"

import type { Disguise } from "@/core/settings/deviceSettings"
import { REAL_PIN, WRONG_PIN } from "@dev/testPins"
import {
  createDisguiseFixture,
  longPressTitle,
  pressCalculatorKeys,
} from "@test/support/disguise/renderDisguise"
import { navigateToRoute, pressButton, pressControl } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"

async function openSettings(disguise: Disguise = "none", canChangeName = true) {
  const fixture = await createDisguiseFixture(disguise)
  fixture.services.launcher.canChangeName = canChangeName
  await fixture.vault.settings.updateValue({ notificationsEnabled: true })
  await renderSession(fixture.device)
  await navigateToRoute("DisguiseSettings")
  return fixture
}

async function startRehearsal(name: string) {
  const fixture = await openSettings()
  await pressControl("radio", new RegExp(name))
  await pressButton(`Try ${name}`)
  return fixture
}

describe("the rehearsal", () => {
  it.each([
    ["Calculator", "calculator", () => pressCalculatorKeys(`${REAL_PIN}=`)],
    ["Notes", "notes", () => longPressTitle("Notes")],
  ])("turns on %s after its gesture", async (name, disguise, performGesture) => {
    const { vault, services } = await startRehearsal(name)

    await performGesture()
    await pressButton(`Turn on ${name}`)

    await screen.findByText(`${name} disguise is on`)
    expect(vault.deviceSettings.getValue().disguise).toBe(disguise)
    expect(await services.launcher.listEnabledIcons()).toEqual([disguise])
  })

  it("changes nothing when it is closed early", async () => {
    const { vault } = await startRehearsal("Notes")

    await pressButton("Close")

    expect(vault.deviceSettings.getValue().disguise).toBe("none")
  })

  it("does not accept a wrong PIN", async () => {
    await startRehearsal("Calculator")

    pressCalculatorKeys(`${WRONG_PIN}=`)

    expect(await screen.findByText(/Wrong PIN/)).toBeOnTheScreen()
    expect(screen.queryByText("Turn on Calculator")).toBeNull()
  })

  it("keeps screen capture blocked", async () => {
    const { services } = await startRehearsal("Calculator")

    expect(services.display.isCaptureBlocked).toBe(true)
  })

  it("says why notifications will turn off", async () => {
    await startRehearsal("Notes")

    await longPressTitle("Notes")

    expect(await screen.findByText(/notifications will turn off, because/)).toBeOnTheScreen()
  })
})

it("turns a disguise off without a rehearsal", async () => {
  const { services } = await openSettings("notes")

  await pressControl("radio", /None/)
  await pressButton("Turn off disguise")
  await pressButton("Turn off")

  await screen.findByText("Disguise is off")
  expect(await services.launcher.listEnabledIcons()).toEqual(["none"])
})

it.each([
  [true, /settings, permission requests and app store still say Alcove/],
  [false, /the name under it stays Alcove/],
])("says what stays visible when canChangeName=%s", async (canChangeName, expectedText) => {
  await openSettings("none", canChangeName)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
