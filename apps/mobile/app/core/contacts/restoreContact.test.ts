import {
  addHiddenContact,
  COMPLETE_FIELDS,
  importNewContact,
  PHOTO_BYTES,
} from "@test/support/contacts/contactFixtures"
import { corruptFile } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"
import { listEncryptedFiles, listTemporaryFiles } from "@test/support/vault/mediaFixtures"

import { countContacts } from "./contactQueries"
import { restoreContact } from "./restoreContact"

async function createHiddenContact() {
  const fixture = await createVaultFixture()
  const contact = await addHiddenContact(fixture, { ...COMPLETE_FIELDS, photo: PHOTO_BYTES })
  return { ...fixture, addressBook: fixture.services.addressBook, contact }
}

describe("restoreContact", () => {
  it("writes back all that was taken", async () => {
    const { vault, addressBook, contact } = await createHiddenContact()

    await restoreContact(vault, contact.id)

    expect(addressBook.getContacts()).toEqual([
      { id: expect.any(String), fields: COMPLETE_FIELDS, photo: PHOTO_BYTES },
    ])
  })

  it("leaves nothing of the contact in the app", async () => {
    const { vault, services, contact } = await createHiddenContact()

    await restoreContact(vault, contact.id)

    expect(await countContacts(vault)).toBe(0)
    expect([...listEncryptedFiles(vault), ...listTemporaryFiles(services)]).toEqual([])
  })

  it("does not duplicate a system entry that was kept", async () => {
    const fixture = await createVaultFixture()
    const { id } = await importNewContact(fixture)

    expect(await restoreContact(fixture.vault, id)).toEqual({ status: "restored" })
    expect(fixture.services.addressBook.getContacts()).toHaveLength(1)
  })

  it("keeps the contact when the new entry cannot be found", async () => {
    const { vault, addressBook, contact } = await createHiddenContact()
    addressBook.areWritesIgnored = true

    expect(await restoreContact(vault, contact.id)).toEqual({ status: "rejected" })
    expect(await countContacts(vault)).toBe(1)
  })

  it("keeps the contact when the phone does not accept its note", async () => {
    const { vault, addressBook, contact } = await createHiddenContact()
    addressBook.unsupportedFields = ["note"]

    const result = await restoreContact(vault, contact.id)

    expect(result).toEqual({ status: "partial", missingFields: ["note"] })
    expect(await countContacts(vault)).toBe(1)
  })

  it("does not duplicate the entry when a partial restore is repeated", async () => {
    const { vault, addressBook, contact } = await createHiddenContact()
    addressBook.unsupportedFields = ["note"]
    await restoreContact(vault, contact.id)

    await restoreContact(vault, contact.id)

    expect(addressBook.getContacts()).toHaveLength(1)
  })

  it("restores the other fields when the photo is damaged", async () => {
    const { vault, addressBook, contact } = await createHiddenContact()
    corruptFile(vault.files.getFileUri(String(contact.photoFileId)))

    const result = await restoreContact(vault, contact.id)

    expect(result).toEqual({ status: "partial", missingFields: ["photo"] })
    expect(addressBook.getContacts()).toMatchObject([{ fields: COMPLETE_FIELDS }])
  })
})
