import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import type { TestDevice } from "@test/support/TestDevice"
import {
  corruptDatabase,
  createOpenDecoyFixture,
  createRealVaultFixture,
  getSessionStatus,
  listAlbumNames,
  readVaultSnapshot,
} from "@test/support/unlock/unlockFixtures"

import { CorruptVaultError } from "./corruptVault"
import { hasDecoy } from "../auth/pinSettings"

const PAGE_BYTES = 4096

async function resetVaultOfPin({ session }: TestDevice, pin: string) {
  await session.unlockWithPin(pin).catch((error) => session.resetCorruptVault(error))
}

describe("unlockWithPin", () => {
  it.each([0, PAGE_BYTES])("reports a database that is corrupt from byte %i", async (offset) => {
    const { device, realVaultId } = await createRealVaultFixture()

    await corruptDatabase(device, realVaultId, offset)

    await expect(device.session.unlockWithPin(REAL_PIN)).rejects.toThrow(CorruptVaultError)
  })

  it("does not report a full disk as corruption", async () => {
    const { device, services } = await createRealVaultFixture()
    const diskError = new Error("database or disk is full")
    jest.spyOn(services.databaseDriver, "openConnection").mockRejectedValue(diskError)

    await expect(device.unlockVault()).rejects.toBe(diskError)
  })
})

describe("resetCorruptVault", () => {
  async function createResetFixture() {
    const fixture = await createRealVaultFixture()
    await corruptDatabase(fixture.device, fixture.realVaultId)
    await resetVaultOfPin(fixture.device, REAL_PIN)
    return fixture
  }

  it("deletes every file of the vault", async () => {
    const { services, realVaultId } = await createResetFixture()

    expect((await readVaultSnapshot(services, realVaultId)).files).toEqual({})
  })

  it("still asks for the PIN after a relaunch", async () => {
    const { device } = await createResetFixture()

    await device.launchSession()

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("keeps the vault's decoy", async () => {
    const { device, realVaultId } = await createOpenDecoyFixture()
    await corruptDatabase(device, realVaultId)

    await resetVaultOfPin(device, REAL_PIN)

    expect(await hasDecoy(await device.unlockVault())).toBe(true)
  })

  it("keeps the real vault's content when the decoy is reset", async () => {
    const { device, decoy } = await createOpenDecoyFixture()
    await corruptDatabase(device, decoy.slot.vaultId)

    await resetVaultOfPin(device, DECOY_PIN)

    expect(await listAlbumNames(await device.unlockVault())).toEqual(["Trip"])
  })
})
