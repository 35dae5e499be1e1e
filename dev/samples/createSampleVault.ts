import { setDecoyPin } from "@/core/auth/pinSettings"
import { importContact } from "@/core/contacts/importContact"
import { deleteSystemEntry } from "@/core/contacts/systemEntry"
import type { VaultContext } from "@/core/session/context"
import { Session } from "@/core/session/Session"
import { createAlbum } from "@/core/vault/albumCommands"
import { importMedia } from "@/core/vault/import/importMedia"
import { createAssetSource } from "@/core/vault/import/mediaSource"
import type { Services } from "@/services/services"

import { addSampleMedia } from "./addSampleMedia"
import type { FakeAddressBook } from "../fakes/FakeAddressBook"
import type { FakeGallery } from "../fakes/FakeGallery"
import { DECOY_PIN, REAL_PIN } from "../testPins"

const ALBUM_SIZES = { Us: 7, "Alps trip": 5, Desert: 3, Keepsakes: 3 }
const CONTACT_COUNT = 3

type SampleServices = Services & { gallery: FakeGallery; addressBook: FakeAddressBook }

/** Sets a fresh install up through the app's own functions, with albums, contacts and a decoy. */
export async function createSampleVault(services: SampleServices): Promise<void> {
  const session = new Session(services)
  const result = await session.createVault(REAL_PIN)
  if (result.status !== "accepted") throw new Error(`createVault returned status=${result.status}`)

  const vault = result.value
  await addSampleAlbums(vault, services.gallery)
  await importSampleContacts(vault, services.addressBook)
  await setDecoyPin(vault, DECOY_PIN)
  await session.stop()
}

async function addSampleAlbums(vault: VaultContext, gallery: FakeGallery): Promise<void> {
  await addSampleMedia(gallery)
  for (const [name, itemCount] of Object.entries(ALBUM_SIZES)) {
    const assets = gallery.getAssets().slice(0, itemCount)
    await importMedia(vault, await createAlbum(vault, name), assets.map(createAssetSource))
    await gallery.removeAssets(assets.map(({ id }) => id))
  }
}

async function importSampleContacts(
  vault: VaultContext,
  addressBook: FakeAddressBook,
): Promise<void> {
  for (const { id } of addressBook.getContacts().slice(0, CONTACT_COUNT)) {
    const result = await importContact(vault, id)
    if (result.status === "imported") await deleteSystemEntry(vault, result.contactId)
  }
}
