import { expect, type Locator } from "@playwright/test"

import type { BrowserDevice } from "./BrowserDevice"

export async function createAlbum(device: BrowserDevice, name: string): Promise<void> {
  await device.pressButton("New album")
  await device.page.getByLabel("Album name").fill(name)
  await device.pressButton("Create")
}

export async function openGalleryGrid(device: BrowserDevice): Promise<void> {
  await device.pressButton(/^Add( photos and videos)?$/)
  await device.pressButton(/^From gallery/)
}

/** Picks gallery assets by file name, or the given number of newest ones, and starts the import. */
export async function pickAssets(device: BrowserDevice, assets: string[] | number): Promise<void> {
  await openGalleryGrid(device)
  const { page } = device
  const cells =
    typeof assets === "number"
      ? Array.from({ length: assets }, (_, index) => page.getByRole("checkbox").nth(index))
      : assets.map((name) => page.getByRole("checkbox", { name }))
  for (const cell of cells) await cell.click()
  await device.pressButton(/^Hide \d+ item/)
}

export async function confirmOriginalDeletion(device: BrowserDevice): Promise<void> {
  await device.pressButton(/^Delete original/)
  await device.answerSystemPrompt("Allow")
}

/** From an album or the empty Vault Home: imports assets and deletes their originals. */
export async function importAssets(
  device: BrowserDevice,
  assets: string[] | number,
): Promise<void> {
  await pickAssets(device, assets)
  await confirmOriginalDeletion(device)
  await device.pressButton("Done")
  await expect(device.page.getByRole("dialog")).toBeHidden()
}

export async function pickFiles(
  device: BrowserDevice,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const fileChooser = device.page.waitForEvent("filechooser")
  await device.pressButton(/^Add( photos and videos)?$/)
  await device.pressButton(/^From files/)
  await (await fileChooser).setFiles(files)
}

export function getCell({ page }: BrowserDevice, fileName: string): Locator {
  return page.getByRole("button", { name: `${fileName},` })
}
