import { HEADER_BYTES } from "@/core/backup/archive/header"
import { MEBIBYTE } from "@/core/units"
import {
  createBackedUpFixture,
  createConnectedFixture,
  createSecondDevice,
  restoreBackup,
  saveBackupFile,
} from "@test/support/backup/backupFixtures"
import { editArchive, flipBit } from "@test/support/backup/editArchive"
import { createTestDevice } from "@test/support/TestDevice"
import { listVaultIds } from "@test/support/unlock/unlockFixtures"

type AlterArchive = (bytes: Uint8Array) => Uint8Array | Promise<Uint8Array>

const ENTRY_ID_BYTES = 36

const ALTERATIONS: [string, string, AlterArchive][] = [
  ["its last byte missing", "truncated", (bytes) => bytes.slice(0, -1)],
  ["only its header", "truncated", (bytes) => bytes.slice(0, HEADER_BYTES)],
  ["an appended byte", "damaged", (bytes) => new Uint8Array(Buffer.concat([bytes, Buffer.of(0)]))],
  ["an altered version", "damaged", (bytes) => flipBit(bytes, 8)],
  ["an altered salt", "damaged", (bytes) => flipBit(bytes, 20)],
  ["an altered manifest", "damaged", (bytes) => flipBit(bytes, 80)],
  ["an altered first chunk", "damaged", (bytes) => flipBit(bytes, HEADER_BYTES + 100)],
  ["an altered last byte", "damaged", (bytes) => flipBit(bytes, -1)],
  ["a later version", "newerVersion", (bytes) => editArchive(bytes, { header: { version: 2 } })],
]

describe.each(["Drive", "a file"])("an archive from %s", (sourceName) => {
  it.each(ALTERATIONS)("with %s is refused as %s", async (_description, status, alterArchive) => {
    const { device, archives, archiveId, archiveBytes } = await createBackedUpFixture()
    const bytes = await alterArchive(archiveBytes)
    archives.set(archiveId, bytes)
    const secondDevice = await createSecondDevice(device)

    const result = await restoreBackup(secondDevice, sourceName === "Drive" ? {} : { file: bytes })

    expect(result).toEqual({ status })
    expect(await listVaultIds(secondDevice.services)).toEqual([])
  })
})

describe("a restore", () => {
  it.each([
    ["an empty file", ""],
    ["a file of another kind", "PK\x03\x04".repeat(100)],
  ])("says that %s is not an archive", async (_description, text) => {
    const file = new TextEncoder().encode(text)

    expect(await restoreBackup(await createTestDevice(), { file })).toEqual({
      status: "notArchive",
    })
  })

  it("reports a file that ends inside its header as truncated", async () => {
    const file = (await createBackedUpFixture()).archiveBytes.slice(0, 50)

    expect(await restoreBackup(await createTestDevice(), { file })).toEqual({ status: "truncated" })
  })

  it("reports a database with a later schema as a newer version", async () => {
    const { device, services } = await createConnectedFixture()
    const openConnection = services.databaseDriver.openConnection.bind(services.databaseDriver)
    services.databaseDriver.openConnection = async (...args) => {
      const { execute, close } = await openConnection(...args)
      return { execute, close: () => execute("PRAGMA user_version = 999").then(close) }
    }
    const file = await saveBackupFile(device)

    expect(await restoreBackup(await createTestDevice(), { file })).toEqual({
      status: "newerVersion",
    })
  })

  it("says how much space is missing", async () => {
    const { device, archiveBytes } = await createBackedUpFixture()
    const secondDevice = await createSecondDevice(device)
    secondDevice.services.fileSystem.availableBytes = 200 * MEBIBYTE

    expect(await restoreBackup(secondDevice)).toEqual({
      status: "noSpace",
      missingBytes: archiveBytes.length,
    })
  })

  it("is not stopped by another vault's damaged archive", async () => {
    const { device, archives } = await createBackedUpFixture()
    archives.set("other/archive", new Uint8Array(500))

    expect(await restoreBackup(await createSecondDevice(device))).toEqual({ status: "restored" })
  })
})

describe("a malformed archive that authenticates", () => {
  it.each([
    { memKiB: 4 * 1024 * 1024, iters: 3 },
    { memKiB: 8, iters: 1_000_000 },
    { memKiB: 0, iters: 0 },
  ])("cannot make the phone derive a key with %j", async (kdfParams) => {
    const { archiveBytes } = await createBackedUpFixture()
    const file = await editArchive(archiveBytes, { header: { kdfParams } })

    expect(await restoreBackup(await createTestDevice(), { file })).toEqual({ status: "damaged" })
  })

  it("cannot name a path", async () => {
    const { archiveBytes, items } = await createBackedUpFixture()
    const path = "../../outside".padEnd(ENTRY_ID_BYTES, "x")
    const editBody = (body: Buffer) => body.write(path, body.indexOf(items[0]!.fileId))
    const device = await createTestDevice()

    const result = await restoreBackup(device, {
      file: await editArchive(archiveBytes, { editBody }),
    })

    expect(result).toEqual({ status: "damaged" })
    expect(await listVaultIds(device.services)).toEqual([])
  })

  it.each<[string, (body: Buffer) => unknown]>([
    ["an entry larger than itself", (body) => body.writeBigUInt64BE(2n ** 60n, ENTRY_ID_BYTES)],
    ["no database", (body) => body.write("11111111-1111-4111-8111-111111111111")],
  ])("is refused when it has %s", async (_description, editBody) => {
    const file = await editArchive((await createBackedUpFixture()).archiveBytes, { editBody })

    expect(await restoreBackup(await createTestDevice(), { file })).toEqual({ status: "damaged" })
  })
})
