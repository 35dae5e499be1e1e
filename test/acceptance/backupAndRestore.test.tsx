import { screen } from "@testing-library/react-native"

import { WRONG_PIN } from "@dev/testPins"
import { createSecondDevice } from "@test/support/backup/backupFixtures"
import {
  renderBackupScreen,
  startDriveBackup,
  unlockDriveArchive,
} from "@test/support/backup/backupScreens"
import { createChatPair, exchangeTexts } from "@test/support/chat/createChatPair"
import { addHiddenContact } from "@test/support/contacts/contactFixtures"
import { pressButton, pressControl } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { createVaultFixture, type TestDevice } from "@test/support/TestDevice"
import { findHeading } from "@test/support/unlock/settingsInteractions"
import { addAlbumWithItems } from "@test/support/vault/mediaFixtures"

async function backUpToDrive(device: TestDevice): Promise<void> {
  await renderBackupScreen(device)
  await pressButton("Connect Google Drive")
  await startDriveBackup()
  await findHeading("Backed up")
}

async function openRestoreOnFreshInstall(previousDevice: TestDevice): Promise<void> {
  await launchApp(await createSecondDevice(previousDevice))
  await pressButton("Restore from a backup")
}

async function moveToFreshInstall(previousDevice: TestDevice): Promise<void> {
  await backUpToDrive(previousDevice)
  await openRestoreOnFreshInstall(previousDevice)
  await unlockDriveArchive()
  await pressButton("Restore this backup")
  await findHeading("Vault")
}

describe("Backup and restore", () => {
  it("returns albums on a fresh install", async () => {
    const fixture = await createVaultFixture()
    await addAlbumWithItems(fixture, "Trip", 3)

    await moveToFreshInstall(fixture.device)

    expect(await screen.findByRole("button", { name: "Trip, 3 items" })).toBeOnTheScreen()
  })

  it("returns contacts on a fresh install", async () => {
    const fixture = await createVaultFixture()
    await addHiddenContact(fixture)

    await moveToFreshInstall(fixture.device)
    await pressButton("Contacts, 1 hidden")

    expect(await screen.findByRole("button", { name: /^Nora Lind/ })).toBeOnTheScreen()
  })

  it("returns chats on a fresh install", async () => {
    const pair = await createChatPair()
    await exchangeTexts(pair, "Made it to the top", "Worth the early start?")

    await moveToFreshInstall(pair.alice.device)
    await pressControl("tab", "Chats")

    expect(await screen.findByText("Worth the early start?")).toBeOnTheScreen()
  })

  it("resumes chats on a fresh install", async () => {
    const { alice, bob } = await createChatPair()
    await moveToFreshInstall(alice.device)
    await pressControl("tab", "Chats")

    await bob.sendText("How is the new phone?")

    expect(await screen.findByText("How is the new phone?")).toBeOnTheScreen()
  })

  it('gives "Cannot decrypt backup" for a wrong PIN', async () => {
    const { device } = await createVaultFixture()
    await backUpToDrive(device)
    await openRestoreOnFreshInstall(device)

    await unlockDriveArchive(WRONG_PIN)

    expect(await screen.findByText("Cannot decrypt backup")).toBeOnTheScreen()
  })
})
