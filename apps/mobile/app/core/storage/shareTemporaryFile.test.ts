import { createVaultFixture } from "@test/support/TestDevice"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"

import { writeFileChunks } from "./fileChunks"
import { shareTemporaryFile } from "./shareTemporaryFile"
import { createTemporaryFile } from "./temporaryFiles"

async function createFileFixture() {
  const fixture = await createVaultFixture()
  const file = await createTemporaryFile(fixture.services, "my export.zip")
  await writeFileChunks(fixture.services.fileSystem, file.uri, [Uint8Array.of(1, 2, 3)])
  return { ...fixture, shareFile: () => shareTemporaryFile(fixture.vault, file, "application/zip") }
}

describe("shareTemporaryFile", () => {
  it("keeps the file's name", async () => {
    const { services, shareFile } = await createFileFixture()

    await shareFile()

    expect(services.sharing.sharedFileUris).toEqual([expect.stringMatching(/\/my%20export\.zip$/)])
  })

  it("keeps the file readable when the vault locks behind the share sheet", async () => {
    const { device, services, shareFile } = await createFileFixture()
    let filePaths: string[] = []
    services.prompts.answerNextPrompt("shareSheet", async () => {
      await device.session.stop()
      filePaths = listTemporaryFiles(services)
      return []
    })

    await shareFile()

    expect(filePaths).toEqual([expect.stringContaining("my export.zip")])
  })

  it("deletes the file when the share sheet fails to open", async () => {
    const { services, shareFile } = await createFileFixture()
    jest.spyOn(services.sharing, "shareFile").mockRejectedValue(new Error("No activity"))

    await expect(shareFile()).rejects.toThrow("No activity")
    expect(listTemporaryFiles(services)).toEqual([])
  })
})
