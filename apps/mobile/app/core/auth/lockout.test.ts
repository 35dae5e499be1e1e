import { DECOY_PIN, REAL_PIN, WRONG_PIN } from "@dev/testPins"
import { createVaultFixture, type TestDevice } from "@test/support/TestDevice"
import {
  attemptUnlock,
  createDecoyFixture,
  createOpenDecoyFixture,
  submitWrongPins,
} from "@test/support/unlock/unlockFixtures"

import { computeLockoutMs } from "./lockout"
import { confirmPin } from "./pinChecks"
import { changePin, setDecoyPin } from "./pinSettings"
import { runEmergencyClear } from "../session/emergencyClear"
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../units"

const TOKEN_CAPACITY = 30

function getRemainingMs(device: TestDevice): number {
  return device.session.device.throttle.getLockout()?.remainingMs ?? 0
}

async function createLockedOutFixture() {
  const fixture = await createVaultFixture()
  await submitWrongPins(fixture.device, 5)
  return fixture
}

/** Calls `guessPin` with one new PIN after another, and returns how many came before a lockout. */
async function countGuesses(device: TestDevice, guessPin: (pin: string) => Promise<unknown>) {
  let guessCount = 0
  while (getRemainingMs(device) === 0 && guessCount < 3 * TOKEN_CAPACITY) {
    await guessPin(String(200_000 + guessCount++))
  }
  return guessCount
}

/** Guesses at Lock, resetting the consecutive count with the decoy PIN before every fourth guess. */
function countAlternatingGuesses(device: TestDevice) {
  return countGuesses(device, async (pin) => {
    if (Number(pin) % 4 === 0) await device.unlockVault(DECOY_PIN)
    await attemptUnlock(device, pin)
  })
}

describe("computeLockoutMs", () => {
  it.each([
    [4, 0],
    [5, 30],
    [6, 60],
    [7, 120],
    [9, 480],
    [10, 900],
    [2000, 900],
  ])("gives %i wrong PINs a lockout of %i s", (failedAttemptCount, expectedSec) => {
    expect(computeLockoutMs(failedAttemptCount)).toBe(expectedSec * SECOND_MS)
  })
})

describe("lockout", () => {
  it("refuses the correct PIN until its last millisecond", async () => {
    const { device, services } = await createLockedOutFixture()

    services.clock.advanceTime(30 * SECOND_MS - 1)

    expect(await attemptUnlock(device, REAL_PIN)).toBe("lockedOut")
  })

  it("accepts the correct PIN once it has ended", async () => {
    const { device, services } = await createLockedOutFixture()

    services.clock.advanceTime(30 * SECOND_MS)

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })

  it("doubles at the next wrong PIN", async () => {
    const { device, services } = await createLockedOutFixture()
    services.clock.advanceTime(30 * SECOND_MS)

    await submitWrongPins(device, 1)

    expect(getRemainingMs(device)).toBe(MINUTE_MS)
  })

  it("is not extended by attempts during it", async () => {
    const { device } = await createLockedOutFixture()

    await submitWrongPins(device, 3)

    expect(getRemainingMs(device)).toBe(30 * SECOND_MS)
  })

  it("counts wrong PINs from the last unlock", async () => {
    const { device } = await createVaultFixture()
    await submitWrongPins(device, 4)
    await device.unlockVault()

    await submitWrongPins(device, 4)

    expect(getRemainingMs(device)).toBe(0)
  })

  it("counts wrong confirmations inside a vault", async () => {
    const { device, vault } = await createVaultFixture()

    expect(await countGuesses(device, (pin) => confirmPin(vault, pin))).toBe(5)
  })

  it("checks only five of many simultaneous attempts", async () => {
    const { device } = await createVaultFixture()
    device.session.lockVault()

    const attempts = Array.from({ length: 20 }, () => device.session.unlockWithPin(WRONG_PIN))

    const results = await Promise.all(attempts)
    expect(results.filter(({ status }) => status === "wrongPin")).toHaveLength(5)
  })

  it.each<[string, (device: TestDevice) => unknown]>([
    ["a relaunch", () => undefined],
    ["moving the date a day ahead", ({ services }) => services.clock.shiftWallClock(DAY_MS)],
    ["moving the date a day back", ({ services }) => services.clock.shiftWallClock(-DAY_MS)],
  ])("keeps its remaining time after %s", async (_name, disturbDevice) => {
    const { device, services } = await createLockedOutFixture()
    services.clock.advanceTime(10 * SECOND_MS)

    disturbDevice(device)
    await device.launchSession()

    expect(getRemainingMs(device)).toBe(20 * SECOND_MS)
  })

  it.each([
    [0, 30],
    [12, 18],
    [600, 0],
  ])("restarts at a reboot, so that %i s of uptime leave %i s", async (uptimeSec, expectedSec) => {
    const { device, services } = await createLockedOutFixture()
    services.clock.advanceTime(10 * SECOND_MS)

    services.clock.simulateReboot()
    services.clock.advanceTime(uptimeSec * SECOND_MS)
    await device.launchSession()

    expect(getRemainingMs(device)).toBe(expectedSec * SECOND_MS)
  })

  it("counts an attempt during which the app was killed", async () => {
    const { device, services } = await createVaultFixture()
    await submitWrongPins(device, 4)
    jest.spyOn(services.sodium, "crypto_pwhash").mockImplementationOnce(() => {
      device.faults.killProcess()
      throw new Error("The process was killed")
    })

    await expect(attemptUnlock(device, WRONG_PIN)).rejects.toThrow()
    await device.launchSession()

    expect(getRemainingMs(device)).toBe(30 * SECOND_MS)
  })

  it("does not count an attempt whose key derivation failed", async () => {
    const { device, services } = await createVaultFixture()
    await submitWrongPins(device, 4)
    jest.spyOn(services.sodium, "crypto_pwhash").mockImplementationOnce(() => {
      throw new Error("Out of memory")
    })

    await expect(attemptUnlock(device, REAL_PIN)).rejects.toThrow("Out of memory")

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })
})

describe("token bucket", () => {
  it("limits guesses that alternate with the decoy PIN", async () => {
    const { device } = await createDecoyFixture()

    expect(await countAlternatingGuesses(device)).toBeLessThanOrEqual(TOKEN_CAPACITY)
    expect(getRemainingMs(device)).toBe(15 * MINUTE_MS)
  })

  it.each([
    ["changePin", changePin],
    ["setDecoyPin", setDecoyPin],
  ])("limits guesses through %s in a decoy", async (_name, proposeNewPin) => {
    const { device, decoy } = await createOpenDecoyFixture()

    const guessCount = await countGuesses(device, (pin) => proposeNewPin(decoy, pin))

    expect(guessCount).toBeLessThanOrEqual(TOKEN_CAPACITY)
  })

  it("limits guesses through clearing the decoy and onboarding again", async () => {
    const { device } = await createDecoyFixture()
    let decoyPin = DECOY_PIN

    const guessCount = await countGuesses(device, async (pin) => {
      await runEmergencyClear(device.session, await device.unlockVault(decoyPin), decoyPin)
      await device.launchSession()
      await device.createVault(pin)
      decoyPin = pin
    })

    expect(guessCount).toBeLessThanOrEqual(TOKEN_CAPACITY)
  })

  it("refills one token every 15 minutes", async () => {
    const { device, services } = await createDecoyFixture()
    await countAlternatingGuesses(device)

    services.clock.advanceTime(2 * HOUR_MS)

    // The guess that finds the bucket empty is still checked.
    expect(await countAlternatingGuesses(device)).toBe(8 + 1)
  })

  it("never locks out an owner who enters only the correct PIN", async () => {
    const { device, services } = await createDecoyFixture()
    await countAlternatingGuesses(device)
    services.clock.advanceTime(15 * MINUTE_MS)

    for (let attempt = 0; attempt < 5; attempt++) await device.unlockVault()

    expect(getRemainingMs(device)).toBe(0)
  })
})
