import { DECOY_PIN, REAL_PIN, WRONG_PIN } from "@dev/testPins"
import { getAcceptedValue, type TestDevice } from "@test/support/TestDevice"
import {
  createDecoyFixture,
  listAlbumNames,
  NEW_PIN,
  submitWrongPins,
} from "@test/support/unlock/unlockFixtures"

import {
  checkBiometrics,
  disableBiometricUnlock,
  enableBiometricUnlock,
  isBiometricUnlockEnabled,
} from "./biometricUnlock"
import { confirmPin } from "./pinChecks"
import { changePin, hasDecoy } from "./pinSettings"
import { stageVault } from "./vaultDirectories"
import type { VaultContext } from "../session/context"

const PROMPT_TITLE = "Confirm"

function enableInVault(vault: VaultContext) {
  return vault.autoLock.runWithSystemUi(() =>
    enableBiometricUnlock(vault, vault.slot, PROMPT_TITLE),
  )
}

async function createEnabledFixture() {
  const fixture = await createDecoyFixture()
  await enableInVault(fixture.vault)
  return fixture
}

/** An empty `answer` dismisses the prompt. */
function promptAtLock(device: TestDevice, answer = ["match"]) {
  device.session.lockVault()
  device.services.prompts.answerNextPrompt("biometrics", () => answer)
  return checkBiometrics(device.session.device, PROMPT_TITLE)
}

async function failPrompts(device: TestDevice, promptCount: number, answer = ["mismatch"]) {
  for (let index = 0; index < promptCount; index++) await promptAtLock(device, answer)
}

async function unlockWithBiometrics(device: TestDevice) {
  const result = await promptAtLock(device)
  if (result.status !== "accepted") throw new Error(`Received status=${result.status}`)
  return device.session.unlockWithSlot(result.slot)
}

describe("checkBiometrics", () => {
  it("opens the real vault, even when the decoy was open last", async () => {
    const { device } = await createEnabledFixture()
    await device.relaunchAndUnlock(DECOY_PIN)

    expect(await listAlbumNames(await unlockWithBiometrics(device))).toEqual(["Trip"])
  })

  it("gives a vault that can manage its decoy", async () => {
    const { device } = await createEnabledFixture()

    expect(await hasDecoy(await unlockWithBiometrics(device))).toBe(true)
  })

  it("still works after a PIN change", async () => {
    const { device, vault } = await createEnabledFixture()

    await changePin(vault, NEW_PIN)

    expect((await promptAtLock(device)).status).toBe("accepted")
  })

  it("accepts a match after two failed prompts", async () => {
    const { device } = await createEnabledFixture()

    await failPrompts(device, 2)

    expect((await promptAtLock(device)).status).toBe("accepted")
  })

  it.each([
    ["failed", ["mismatch"]],
    ["dismissed", []],
  ])("requires the PIN after three %s prompts, across a relaunch", async (_name, answer) => {
    const { device } = await createEnabledFixture()

    await failPrompts(device, 3, answer)
    await device.launchSession()

    expect(await promptAtLock(device)).toEqual({ status: "pinRequired" })
  })

  it("works again once the PIN was entered", async () => {
    const { device } = await createEnabledFixture()
    await failPrompts(device, 3)

    await device.unlockVault()

    expect((await promptAtLock(device)).status).toBe("accepted")
  })

  it("is refused during a lockout", async () => {
    const { device } = await createEnabledFixture()

    await submitWrongPins(device, 5)

    expect(await promptAtLock(device)).toEqual({ status: "pinRequired" })
  })

  it("resets the count of wrong PINs", async () => {
    const { device } = await createEnabledFixture()
    await submitWrongPins(device, 4)

    await promptAtLock(device)

    expect(await device.session.unlockWithPin(WRONG_PIN)).toMatchObject({
      remainingAttemptCount: 4,
    })
  })

  it("refuses an entry whose vault has no key slot", async () => {
    const { device, vault } = await createDecoyFixture()

    await enableInVault({ ...vault, slot: { ...vault.slot, vaultId: "replaced-vault" } })

    expect(await promptAtLock(device)).toEqual({ status: "disabled" })
  })

  it("turns itself off when the enrolled biometrics changed", async () => {
    const { device, services } = await createEnabledFixture()

    services.biometrics.changeEnrollment()

    expect(await promptAtLock(device)).toEqual({ status: "disabled" })
    expect(isBiometricUnlockEnabled(await device.unlockVault())).toBe(false)
  })
})

describe("enableBiometricUnlock", () => {
  it("stays off when the prompt is dismissed", async () => {
    const { services, vault } = await createDecoyFixture()
    services.prompts.dismissNextPrompt("biometrics")

    await enableInVault(vault)

    expect(isBiometricUnlockEnabled(vault)).toBe(false)
  })

  it("stores the right keys when the vault locks during the prompt", async () => {
    const { device, services, vault } = await createDecoyFixture()
    services.prompts.answerNextPrompt("biometrics", () => {
      device.session.lockVault()
      return ["match"]
    })

    await enableInVault(vault)

    expect(await listAlbumNames(await unlockWithBiometrics(device))).toEqual(["Trip"])
  })

  it("does not show as enabled in the decoy", async () => {
    const { device } = await createEnabledFixture()

    expect(isBiometricUnlockEnabled(await device.unlockVault(DECOY_PIN))).toBe(false)
  })

  it("prompts and shows as enabled when called in a decoy", async () => {
    const { device, services } = await createDecoyFixture()
    const decoy = await device.unlockVault(DECOY_PIN)

    await enableInVault(decoy)

    expect(services.prompts.shownPrompts).toMatchObject([{ name: "biometrics" }])
    expect(isBiometricUnlockEnabled(decoy)).toBe(true)
  })

  it("shows as off in the real vault after a decoy took it over", async () => {
    const { device } = await createEnabledFixture()

    await enableInVault(await device.unlockVault(DECOY_PIN))

    expect(isBiometricUnlockEnabled(await device.unlockVault())).toBe(false)
  })
})

describe("the biometric entry", () => {
  type Fixture = Awaited<ReturnType<typeof createEnabledFixture>>

  it.each<[string, (fixture: Fixture) => Promise<unknown>]>([
    ["turning the setting off", ({ vault }) => disableBiometricUnlock(vault)],
    [
      "enabling in a decoy",
      async ({ device }) => enableInVault(await device.unlockVault(DECOY_PIN)),
    ],
    ["a wipe of the real vault", ({ device }) => device.session.wipeVault()],
    [
      "a wipe of the decoy",
      async ({ device }) => {
        await device.unlockVault(DECOY_PIN)
        await device.session.wipeVault()
      },
    ],
    [
      "a restore",
      async ({ device, vault }) => {
        const pinKey = getAcceptedValue(await confirmPin(vault, REAL_PIN))
        const stagedKeys = await stageVault(vault.services, async () =>
          vault.slot.masterKey.slice(),
        )
        await device.session.replaceVault(vault, stagedKeys, pinKey)
      },
    ],
  ])("is deleted by %s", async (_name, operation) => {
    const fixture = await createEnabledFixture()

    await operation(fixture)

    expect(await fixture.services.biometrics.readSecret(PROMPT_TITLE)).toEqual({
      status: "missing",
    })
  })
})
