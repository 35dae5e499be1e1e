import { createVaultFixture } from "@test/support/TestDevice"
import { getSessionStatus } from "@test/support/unlock/unlockFixtures"

import { DAY_MS, SECOND_MS } from "../units"

async function createAutoLockFixture(autoLockSec = 0) {
  const fixture = await createVaultFixture()
  await fixture.vault.settings.updateValue({ autoLockSec })
  const { appLifecycle, clock } = fixture.services

  /** No timeout fires meanwhile, as in a suspended app. */
  function leaveApp(durationSec: number): void {
    appLifecycle.setState("background")
    clock.advanceSuspendedTime(durationSec * SECOND_MS)
    appLifecycle.setState("active")
  }
  return { ...fixture, appLifecycle, clock, leaveApp }
}

describe("auto-lock", () => {
  it("locks on leaving the app by default", async () => {
    const { device, services } = await createVaultFixture()

    services.appLifecycle.setState("background")

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("does not lock while the app is only inactive", async () => {
    const { device, appLifecycle } = await createAutoLockFixture()

    appLifecycle.setState("inactive")

    expect(getSessionStatus(device)).toBe("unlocked")
  })

  it.each([
    [30, 29, "unlocked"],
    [30, 30, "locked"],
    [300, 299, "unlocked"],
    [300, 300, "locked"],
  ])(
    "with a delay of %i s, a return after %i s finds it %s",
    async (delaySec, awaySec, expected) => {
      const { device, leaveApp } = await createAutoLockFixture(delaySec)

      leaveApp(awaySec)

      expect(getSessionStatus(device)).toBe(expected)
    },
  )

  it("locks in the background when its timeout can fire", async () => {
    const { device, appLifecycle, clock } = await createAutoLockFixture(30)

    appLifecycle.setState("background")
    clock.advanceTime(30 * SECOND_MS)

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("restarts the delay at each return", async () => {
    const { device, clock, leaveApp } = await createAutoLockFixture(30)

    leaveApp(20)
    leaveApp(20)
    clock.advanceTime(DAY_MS)

    expect(getSessionStatus(device)).toBe("unlocked")
  })

  it.each([DAY_MS, -DAY_MS])("is not skipped by moving the date %i ms", async (offsetMs) => {
    const { device, appLifecycle, clock, leaveApp } = await createAutoLockFixture(30)

    appLifecycle.setState("background")
    clock.shiftWallClock(offsetMs)
    leaveApp(30)

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("locks before the screen is uncovered", async () => {
    const { device, leaveApp } = await createAutoLockFixture(30)
    const transitions: string[] = []
    device.session.lifecycleStore.subscribe((state) =>
      transitions.push(`${state}: ${getSessionStatus(device)}`),
    )

    leaveApp(31)

    expect(transitions).toEqual(["background: unlocked", "active: locked"])
  })
})

describe("runWithSystemUi", () => {
  it.each([
    [20, "unlocked"],
    [59, "unlocked"],
    [60, "locked"],
  ])("after %i s in a system screen leaves the vault %s", async (awaySec, expectedStatus) => {
    const { device, vault, leaveApp } = await createAutoLockFixture()

    await vault.autoLock.runWithSystemUi(async () => leaveApp(awaySec))

    expect(getSessionStatus(device)).toBe(expectedStatus)
  })

  it.each([
    ["resolves", () => Promise.resolve()],
    ["rejects", () => Promise.reject(new Error("The picker failed"))],
  ])("ends the suspension when the call %s", async (_name, operation) => {
    const { device, vault, appLifecycle } = await createAutoLockFixture()
    await Promise.allSettled([vault.autoLock.runWithSystemUi(operation)])

    appLifecycle.setState("background")

    expect(getSessionStatus(device)).toBe("locked")
  })

  it.each([
    [1, "unlocked"],
    [5, "locked"],
  ])("when the app returns %i s after the result, finds it %s", async (awaySec, expectedStatus) => {
    const { device, vault, appLifecycle, leaveApp } = await createAutoLockFixture()
    await vault.autoLock.runWithSystemUi(async () => appLifecycle.setState("background"))

    leaveApp(awaySec)

    expect(getSessionStatus(device)).toBe(expectedStatus)
  })

  it("gives a call its full time while an earlier one has never settled", async () => {
    const { device, vault, clock, leaveApp } = await createAutoLockFixture()
    void vault.autoLock.runWithSystemUi(() => new Promise(() => undefined))
    clock.advanceTime(DAY_MS)

    await vault.autoLock.runWithSystemUi(async () => leaveApp(20))

    expect(getSessionStatus(device)).toBe("unlocked")
  })
})
