import { act, fireEvent, screen } from "@testing-library/react-native"

import type { AssetOptions } from "@dev/fakes/FakeGallery"

import { addAlbumWithItems, addAssets } from "./mediaFixtures"
import { pressButton, pressControl } from "../interactions"
import { renderSession } from "../renderApp"
import { createVaultFixture } from "../TestDevice"

/** Renders the app at an empty Vault Home, on a phone whose gallery holds photos. */
export async function renderEmptyVault(assetCount = 2) {
  const fixture = await createVaultFixture()
  const assets = await addAssets(fixture.services, assetCount)
  await renderSession(fixture.device)
  return { ...fixture, assets }
}

/** Renders the app at an album named Trip, whose grid shows `fileNames` in that order. */
export async function renderAlbum(fileNames = ["a.jpg", "b.jpg"]) {
  const fixture = await createVaultFixture()
  const assets: AssetOptions[] = fileNames.map((fileName, index) => ({
    fileName,
    takenAt: Date.UTC(2020, 7, 14, 12) - index,
  }))
  const album = await addAlbumWithItems(fixture, "Trip", assets)
  await renderSession(fixture.device)
  await pressButton(/^Trip/)
  return { ...fixture, ...album }
}

export async function chooseAddSource(source: "From gallery" | "From files"): Promise<void> {
  await pressButton("Add")
  await pressButton(new RegExp(`^${source}`))
}

/** From an empty album or vault: picks every asset in the gallery grid, and starts the import. */
export async function importWholeGallery(): Promise<void> {
  await chooseAddSource("From gallery")
  await pressButton("Select all")
  await pressButton(/^Hide \d+ item/)
}

export async function selectCells(firstName: RegExp, ...otherNames: RegExp[]): Promise<void> {
  const cell = await screen.findByRole("button", { name: firstName })
  await act(async () => fireEvent(cell, "longPress"))
  for (const name of otherNames) await pressControl("checkbox", name)
}

/** Presses an action, then the button of the same name in the sheet titled `sheetTitle`. */
export async function confirmAction(label: string, sheetTitle: string): Promise<void> {
  await pressButton(label)
  await screen.findByText(sheetTitle)
  await pressButton(label)
}
