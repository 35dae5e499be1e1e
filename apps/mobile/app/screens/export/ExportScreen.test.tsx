import { act, screen, waitFor } from "@testing-library/react-native"

import { REAL_PIN } from "@dev/testPins"
import { addHiddenContact } from "@test/support/contacts/contactFixtures"
import { readZip } from "@test/support/contacts/exportFixtures"
import type { TestServices } from "@test/support/createTestServices"
import { enterPin, navigateToRoute, pressButton, pressControl } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { corruptFile } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"
import { addAlbumWithItems, listTemporaryFiles } from "@test/support/vault/mediaFixtures"

async function openExport() {
  const fixture = await createVaultFixture()
  const { items } = await addAlbumWithItems(fixture, "Trip", [{ fileName: "a.jpg" }])
  await addAlbumWithItems(fixture, "Private", [{ fileName: "b.jpg" }])
  await addHiddenContact(fixture)
  // As on iOS, the share sheet leaves the app in the foreground, so returning deletes nothing.
  const shareFile = jest.spyOn(fixture.services.sharing, "shareFile").mockResolvedValue()
  await renderSession(fixture.device)
  await navigateToRoute("Export")
  return { ...fixture, items, shareFile }
}

async function startExport(pin = REAL_PIN) {
  await pressButton(/^Export about/)
  await enterPin(pin)
}

async function shareExport() {
  await startExport()
  await pressButton("Save or share")
  await screen.findByText("Check that it arrived")
}

/** Returns a function that lets the export continue. */
function stallSpaceCheck({ fileSystem }: TestServices) {
  let resumeExport = () => {}
  const availableBytes = new Promise<number>((resolve) => {
    resumeExport = () => resolve(fileSystem.availableBytes)
  })
  jest.spyOn(fileSystem, "getAvailableBytes").mockReturnValue(availableBytes)
  return resumeExport
}

describe("ExportScreen", () => {
  it("says that the zip is not encrypted", async () => {
    await openExport()

    expect(await screen.findByText("The zip is not encrypted")).toBeOnTheScreen()
  })

  it("shares a zip of the selection", async () => {
    const { shareFile } = await openExport()
    await pressControl("checkbox", "Private")

    await shareExport()

    const contents = await readZip(String(shareFile.mock.lastCall?.[0]))
    expect([...contents.keys()]).toEqual(["Albums/Trip/a.jpg", "Contacts.vcf"])
  })

  it("cannot start with nothing selected", async () => {
    await openExport()

    await pressControl("checkbox", "All albums")
    await pressControl("checkbox", "Contacts")

    expect(screen.getByRole("button", { name: "Export" })).toBeDisabled()
  })

  it("writes nothing after a wrong PIN", async () => {
    const { services } = await openExport()

    await startExport("9090")

    await screen.findByText(/Wrong PIN/)
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("says how much space to free", async () => {
    const { services } = await openExport()
    services.fileSystem.availableBytes = 0

    await startExport()

    expect(await screen.findByText(/^Free up 200 MB/)).toBeOnTheScreen()
  })

  it("returns to the selection after Cancel", async () => {
    const { services } = await openExport()
    const resumeExport = stallSpaceCheck(services)
    await startExport()

    await pressButton("Cancel")
    resumeExport()

    expect(await screen.findByRole("button", { name: /^Export about/ })).toBeOnTheScreen()
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("names a damaged file before the zip is shared", async () => {
    const { vault, items } = await openExport()
    corruptFile(vault.files.getFileUri(String(items[0]?.fileId)))

    await startExport()

    expect(await screen.findByText("Albums/Trip/a.jpg")).toBeOnTheScreen()
  })
})

describe("the temporary zip", () => {
  it("is removed when the user finishes", async () => {
    const { services } = await openExport()
    await shareExport()

    await pressButton("Done")

    await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it("is removed when the user leaves without sharing it", async () => {
    const { services } = await openExport()
    await startExport()
    await screen.findByText("Your zip is ready")

    await pressButton("Back")
    await pressButton("Leave")

    await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it("is removed by a lock before it is shared", async () => {
    const { device, services } = await openExport()
    await startExport()
    await screen.findByText("Your zip is ready")

    await act(async () => device.session.lockVault())

    await waitFor(() => expect(listTemporaryFiles(services)).toEqual([]))
  })
})
