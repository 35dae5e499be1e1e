import { REAL_PIN } from "@dev/testPins"
import { createTestDevice } from "@test/support/TestDevice"
import {
  attemptUnlock,
  createRealVaultFixture,
  getSessionStatus,
  listVaultIds,
  NEW_PIN,
} from "@test/support/unlock/unlockFixtures"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

import { changePin } from "../auth/pinSettings"
import { stageVault } from "../auth/vaultDirectories"
import { generateKey } from "../crypto/primitives"
import { getVaultDirectory } from "../storage/paths"

/** On iOS an uninstall deletes the files and leaves the keychain. */
async function createReinstalledFixture() {
  const fixture = await createRealVaultFixture()
  const { fileSystem, keyValueStorage } = fixture.services
  await fixture.device.killProcess()
  await fileSystem.deleteEntry(getVaultDirectory(fileSystem, fixture.realVaultId))
  keyValueStorage.entries.clear()
  await fixture.device.launchSession()
  return fixture
}

async function createKeysMissingFixture() {
  const fixture = await createRealVaultFixture()
  fixture.services.secureStorage.entries.clear()
  await fixture.device.launchSession()
  return fixture
}

async function createReadFailureFixture() {
  const fixture = await createRealVaultFixture()
  fixture.services.secureStorage.isReadFailing = true
  await fixture.device.launchSession()
  return fixture
}

describe("launch", () => {
  it("starts at onboarding on a fresh install", async () => {
    expect(getSessionStatus(await createTestDevice())).toBe("onboarding")
  })

  it("starts locked after the app was killed with a vault open", async () => {
    const { device } = await createRealVaultFixture()

    await device.launchSession()

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("deletes the plaintext that a killed process left", async () => {
    const { device, services, vault, item } = await createRealVaultFixture()
    await vault.files.decryptToTemporaryFile(item, item.fileName)

    await device.launchSession()

    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("starts locked when leftover files cannot be deleted", async () => {
    const { device, services } = await createRealVaultFixture()
    await stageVault(services, async () => generateKey(services.sodium))
    jest.spyOn(services.fileSystem, "deleteEntry").mockRejectedValue(new Error("EBUSY"))

    await device.launchSession()

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("deletes every vault that was staged but never got a slot", async () => {
    const device = await createTestDevice()
    const { services } = device
    await stageVault(services, async () => generateKey(services.sodium))
    await stageVault(services, async () => generateKey(services.sodium))

    await device.launchSession()

    expect(getSessionStatus(device)).toBe("onboarding")
    expect(await listVaultIds(services)).toEqual([])
  })
})

describe("a failed secure storage read", () => {
  it("leads to the error state", async () => {
    const { device } = await createReadFailureFixture()

    expect(getSessionStatus(device)).toBe("storageError")
  })

  it("is retried when the app returns to the foreground", async () => {
    const { device, services } = await createReadFailureFixture()

    services.secureStorage.isReadFailing = false
    services.appLifecycle.setState("active")

    await waitUntil(() => expect(getSessionStatus(device)).toBe("locked"))
  })

  type Fixture = Awaited<ReturnType<typeof createRealVaultFixture>>

  it.each<[string, (fixture: Fixture) => Promise<unknown>]>([
    ["launch", ({ device }) => device.launchSession()],
    ["onboarding", ({ device }) => device.createVault(NEW_PIN)],
    ["a PIN change", ({ vault }) => changePin(vault, NEW_PIN)],
  ])("changes no slot or directory during %s", async (_name, operation) => {
    const fixture = await createRealVaultFixture()
    const { secureStorage } = fixture.services
    const expectedEntries = new Map(secureStorage.entries)
    secureStorage.isReadFailing = true

    await Promise.allSettled([operation(fixture)])

    expect(secureStorage.entries).toEqual(expectedEntries)
    expect(await listVaultIds(fixture.services)).toEqual([fixture.realVaultId])
  })

  it("does not count as a wrong PIN", async () => {
    const { device, services } = await createRealVaultFixture()
    services.secureStorage.isReadFailing = true

    await Promise.allSettled(Array.from({ length: 5 }, () => attemptUnlock(device, REAL_PIN)))
    services.secureStorage.isReadFailing = false

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })
})

describe("slots from an earlier install", () => {
  it("lead to onboarding", async () => {
    const { device } = await createReinstalledFixture()

    expect(getSessionStatus(device)).toBe("onboarding")
  })

  it("are discarded by onboarding", async () => {
    const { device } = await createReinstalledFixture()

    const vault = await device.createVault(NEW_PIN)

    expect(vault.slot.isDecoy).toBe(false)
    expect(await attemptUnlock(device, REAL_PIN)).toBe("wrongPin")
  })
})

describe("vault files with no slots", () => {
  it("are kept, in the keysMissing state", async () => {
    const { device, services, realVaultId } = await createKeysMissingFixture()

    expect(getSessionStatus(device)).toBe("keysMissing")
    expect(await listVaultIds(services)).toEqual([realVaultId])
  })

  it("are erased by resetStorage", async () => {
    const { device, services } = await createKeysMissingFixture()

    await device.session.resetStorage()

    expect(getSessionStatus(device)).toBe("onboarding")
    expect(await listVaultIds(services)).toEqual([])
  })

  it("are the only case in which resetStorage is allowed", async () => {
    const { device } = await createRealVaultFixture()
    device.session.lockVault()

    await expect(device.session.resetStorage()).rejects.toThrow("status must be keysMissing")
  })
})
