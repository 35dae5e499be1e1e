import { getBackupState } from "@/core/backup/backupState"
import { generateRecoveryKey } from "@/core/backup/recoveryKey"
import { proposeRecoveryKey } from "@/core/backup/recoveryKeySettings"
import { WRONG_PIN } from "@dev/testPins"
import {
  createBackedUpFixture,
  createConnectedFixture,
  createSecondDevice,
  enableRecoveryKey,
  findArchives,
  getOpenVault,
  restoreBackup,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import type { TestDevice } from "@test/support/TestDevice"
import { listVaultIds } from "@test/support/unlock/unlockFixtures"

async function enterWrongPins(device: TestDevice, count: number): Promise<void> {
  for (let index = 0; index < count; index++) await findArchives(device, { pin: WRONG_PIN })
}

async function createRecoveryKeyFixture() {
  const { device, vault } = await createConnectedFixture()
  const recoveryKey = await enableRecoveryKey(vault)
  await uploadBackup(vault)
  return { recoveryKey, secondDevice: await createSecondDevice(device) }
}

describe("an archive's PIN", () => {
  it("is refused after five wrong ones", async () => {
    const device = await createSecondDevice((await createBackedUpFixture()).device)
    await enterWrongPins(device, 5)

    expect(await findArchives(device)).toMatchObject({ status: "lockedOut" })
  })

  it("neither resets the failure count nor returns its token", async () => {
    const device = await createSecondDevice((await createBackedUpFixture()).device)
    await enterWrongPins(device, 4)

    await findArchives(device)

    expect(device.session.device.throttle.state.getValue()).toMatchObject({
      failedAttemptCount: 4,
      tokenCount: 25,
    })
  })

  it("starts no download when it emptied the token bucket", async () => {
    const device = await createSecondDevice((await createBackedUpFixture()).device)
    const refilledAtMs = device.services.clock.getElapsedRealtimeMs()
    device.session.device.throttle.state.updateValue({ tokenCount: 0, refilledAtMs })
    const onProgress = jest.fn()

    expect(await restoreBackup(device, { onProgress })).toEqual({ status: "lockedOut" })
    expect(onProgress).not.toHaveBeenCalled()
    expect(await listVaultIds(device.services)).toEqual([])
  })
})

describe("an archive with a recovery key", () => {
  it("opens with the PIN and the key together", async () => {
    const { secondDevice, recoveryKey } = await createRecoveryKeyFixture()

    expect(await restoreBackup(secondDevice, { recoveryKey })).toEqual({ status: "restored" })
  })

  it("does not open with the PIN alone", async () => {
    const { secondDevice } = await createRecoveryKeyFixture()

    expect(await findArchives(secondDevice)).toMatchObject({ status: "wrongPin" })
  })

  it("does not open with the key and another PIN", async () => {
    const { secondDevice, recoveryKey } = await createRecoveryKeyFixture()

    expect(await findArchives(secondDevice, { pin: WRONG_PIN, recoveryKey })).toMatchObject({
      status: "wrongPin",
    })
  })

  it("does not open with the PIN and another key", async () => {
    const { secondDevice } = await createRecoveryKeyFixture()
    const recoveryKey = generateRecoveryKey(secondDevice.services.sodium)

    expect(await findArchives(secondDevice, { recoveryKey })).toMatchObject({ status: "wrongPin" })
  })

  it("passes the key on to the restored vault's backups", async () => {
    const { secondDevice, recoveryKey } = await createRecoveryKeyFixture()

    await restoreBackup(secondDevice, { recoveryKey })

    expect(await getBackupState(getOpenVault(secondDevice))).toMatchObject({ recoveryKey })
  })
})

describe("a proposed recovery key", () => {
  it("is the same after a lock", async () => {
    const { device, vault } = await createConnectedFixture()
    const proposedKey = await proposeRecoveryKey(vault)

    expect(await proposeRecoveryKey(await device.unlockVault())).toBe(proposedKey)
  })

  it("is not used until it has been typed back", async () => {
    const { device, vault } = await createConnectedFixture()
    await proposeRecoveryKey(vault)
    await uploadBackup(vault)

    expect(await restoreBackup(await createSecondDevice(device))).toEqual({ status: "restored" })
  })
})
