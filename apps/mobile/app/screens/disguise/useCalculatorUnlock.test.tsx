import { act, screen, waitFor } from "@testing-library/react-native"

import { SECOND_MS } from "@/core/units"
import { REAL_PIN, WRONG_PIN } from "@dev/testPins"
import {
  createDisguiseFixture,
  getCalculatorDisplay,
  pressCalculatorKeys,
  setLifecycleStates,
} from "@test/support/disguise/renderDisguise"
import { pressButton } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"

async function renderCalculator() {
  const { device, services } = await createDisguiseFixture("calculator")
  const { session } = device
  session.lockVault()
  await renderSession(device)
  const runAttempt = jest.spyOn(session.device.throttle, "runAttempt")

  /** Resolves once the next PIN check, which shows nothing, has finished. */
  async function submitKeys(symbols: string) {
    runAttempt.mockClear()
    pressCalculatorKeys(symbols)
    await waitFor(() => expect(runAttempt).toHaveBeenCalled())
    await act(() => runAttempt.mock.results[0].value)
    return runAttempt.mock.results[0].value
  }

  async function startLockout() {
    for (let index = 0; index < 5; index++) await submitKeys(`${WRONG_PIN}=`)
  }
  return { device, services, session, submitKeys, startLockout }
}

describe("a wrong number", () => {
  it("stays on the display like any other", async () => {
    const { submitKeys } = await renderCalculator()

    await submitKeys("9999=")

    expect(getCalculatorDisplay()).toHaveTextContent("9,999")
    expect(screen.queryByText(/PIN/)).toBeNull()
  })

  it("is checked only for the first =", async () => {
    const { submitKeys } = await renderCalculator()
    await submitKeys(`${WRONG_PIN}=`)

    const nextCheck = await submitKeys(`==${REAL_PIN}=`)

    expect(nextCheck.status).toBe("accepted")
  })
})

it("does not check the result of 4800 + 26 = as the PIN 4826", async () => {
  const { session, submitKeys } = await renderCalculator()

  const firstCheck = await submitKeys(`4800+26=${WRONG_PIN}=`)

  expect(firstCheck.status).toBe("wrongPin")
  expect(session.store.getState().status).toBe("locked")
})

it("reads every digit of presses that arrive before the next render", async () => {
  await renderCalculator()

  act(() => pressCalculatorKeys(REAL_PIN))

  expect(getCalculatorDisplay()).toHaveTextContent("4,826")
})

describe("leaving the app", () => {
  it.each([
    ["clears a PIN that was typed without =", REAL_PIN, "0"],
    ["keeps an unfinished calculation", "4800+26", "4,800 + 26"],
  ])("%s", async (_name, symbols, expectedText) => {
    const { device } = await renderCalculator()
    pressCalculatorKeys(symbols)

    await setLifecycleStates(device, "background", "active")

    expect(getCalculatorDisplay()).toHaveTextContent(expectedText)
  })
})

it("draws a frame before the key is derived", async () => {
  const { session, submitKeys } = await renderCalculator()
  pressCalculatorKeys(WRONG_PIN)

  const check = submitKeys("=")
  const attemptCountAtFrame = new Promise((resolve) =>
    requestAnimationFrame(() =>
      resolve(session.device.throttle.state.getValue().failedAttemptCount),
    ),
  )
  await check

  expect(await attemptCountAtFrame).toBe(0)
})

describe("after five wrong numbers", () => {
  it("treats the right PIN as a number", async () => {
    const { submitKeys, startLockout } = await renderCalculator()
    await startLockout()

    const check = await submitKeys(`${REAL_PIN}=`)

    expect(check.status).toBe("lockedOut")
    expect(getCalculatorDisplay()).toHaveTextContent("4,826")
  })

  it("clears the refused PIN when the app is left", async () => {
    const { device, submitKeys, startLockout } = await renderCalculator()
    await startLockout()
    await submitKeys(`${REAL_PIN}=`)

    await setLifecycleStates(device, "background", "active")

    expect(getCalculatorDisplay()).toHaveTextContent("0")
  })

  it("opens the vault once the lockout has passed", async () => {
    const { services, startLockout } = await renderCalculator()
    await startLockout()

    services.clock.advanceTime(30 * SECOND_MS)
    pressCalculatorKeys(`${REAL_PIN}=`)

    expect(await screen.findByRole("button", { name: "Lock" })).toBeOnTheScreen()
  })
})

describe("the right PIN", () => {
  async function stallUnlock() {
    const { session } = await renderCalculator()
    jest.spyOn(session, "unlockWithSlot").mockReturnValue(new Promise(() => undefined))
    pressCalculatorKeys(`${REAL_PIN}=`)
    await screen.findByText("Enter your PIN")
  }

  async function unlockAndLock() {
    const fixture = await renderCalculator()
    pressCalculatorKeys(`${REAL_PIN}=`)
    await pressButton("Lock")
    return fixture
  }

  it("shows Lock already busy while the vault opens", async () => {
    await stallUnlock()

    expect(screen.getByRole("button", { name: "Unlock" })).toBeBusy()
  })

  it("leaves the display before the vault opens", async () => {
    await stallUnlock()

    expect(getCalculatorDisplay()).toHaveTextContent("0")
  })

  it("is checked once", async () => {
    const { session } = await unlockAndLock()

    expect(session.device.throttle.runAttempt).toHaveBeenCalledTimes(1)
  })

  it("is not in the history", async () => {
    await unlockAndLock()

    await pressButton("History")

    expect(screen.getByText("No history")).toBeOnTheScreen()
  })

  it("is not in storage", async () => {
    const { services } = await unlockAndLock()

    expect([...services.keyValueStorage.entries].join()).not.toMatch(/\b4,?826\b/)
  })

  it("opens nothing if the app was left during the check", async () => {
    const { services, submitKeys } = await renderCalculator()

    const check = submitKeys(`${REAL_PIN}=`)
    services.appLifecycle.setState("background")
    services.appLifecycle.setState("active")
    const { value: slot } = await check

    expect(screen.getByRole("button", { name: "Equals" })).toBeOnTheScreen()
    expect(slot.masterKey.some(Boolean)).toBe(false)
  })

  it("shows no error when the check itself fails", async () => {
    const { services, session } = await renderCalculator()
    jest.mocked(session.device.throttle.runAttempt).mockRejectedValue(new Error("Disk full"))

    pressCalculatorKeys(`${REAL_PIN}=`)

    await waitFor(() => expect(services.crashReporter.errors).toHaveLength(1))
    expect(screen.queryByText(/try again/i)).toBeNull()
  })

  it("leads to Lock when its vault fails to open", async () => {
    const { session } = await renderCalculator()
    jest.spyOn(session, "unlockWithSlot").mockRejectedValue(new Error("Disk full"))

    pressCalculatorKeys(`${REAL_PIN}=`)

    expect(await screen.findByRole("button", { name: "Unlock", busy: false })).toBeOnTheScreen()
  })
})
