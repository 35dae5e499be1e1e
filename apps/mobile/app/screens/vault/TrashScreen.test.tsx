import { screen } from "@testing-library/react-native"

import { DAY_MS } from "@/core/units"
import { trashItems } from "@/core/vault/trash"
import { pressButton } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import { addAlbumWithItems, listEncryptedFiles } from "@test/support/vault/mediaFixtures"

async function renderTrash(elapsedDays = 0) {
  const fixture = await createVaultFixture()
  const { itemIds } = await addAlbumWithItems(fixture, "Trip", [
    { fileName: "a.jpg" },
    { fileName: "b.jpg" },
  ])
  await trashItems(fixture.vault, itemIds)
  fixture.services.clock.advanceTime(elapsedDays * DAY_MS)
  await renderSession(fixture.device)
  await pressButton(/^Recently deleted/)
  return fixture
}

describe("Recently deleted", () => {
  it("shows how long an item has left", async () => {
    await renderTrash(18)

    expect(await screen.findByRole("button", { name: /^a\.jpg.*12 days$/ })).toBeOnTheScreen()
  })

  it("is empty at the first unlock after 30 days", async () => {
    await renderTrash(30)

    expect(await screen.findByText("Nothing deleted")).toBeOnTheScreen()
  })

  it("restores only the selected item", async () => {
    await renderTrash()

    await pressButton(/^a\.jpg/)
    await pressButton("Restore")

    await pressButton("Back")
    expect(await screen.findByRole("button", { name: "Trip, 1 item" })).toBeOnTheScreen()
  })

  it("erases everything after a confirmation", async () => {
    const { vault } = await renderTrash()

    await pressButton("Delete all now")
    await pressButton("Delete now")

    await screen.findByText("2 items erased")
    expect(listEncryptedFiles(vault)).toEqual([])
  })
})
