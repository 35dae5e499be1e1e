import {
  BASIC_CONTACT,
  importNewContact,
  PHOTO_BYTES,
} from "@test/support/contacts/contactFixtures"
import { corruptFile } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"

import { getContact } from "./contactQueries"
import { deleteSystemEntry, reviewSystemEntry } from "./systemEntry"

const NORA = { ...BASIC_CONTACT, id: "7", photo: PHOTO_BYTES }

async function createImportedContact() {
  const fixture = await createVaultFixture()
  const contact = await importNewContact(fixture, NORA)
  return { vault: fixture.vault, addressBook: fixture.services.addressBook, contact }
}

describe("reviewSystemEntry", () => {
  it.each([
    [[], {}],
    [["company"], { company: "Harbor Clinic" }],
    [["emails"], { emails: [{ label: "home", value: "nora@example.com" }] }],
    [["photo"], { photo: PHOTO_BYTES.slice(1) }],
  ])("names %j as existing only in the address book", async (expectedFields, changes) => {
    const { vault, addressBook, contact } = await createImportedContact()
    addressBook.putContact({ ...NORA, ...changes })

    expect(await reviewSystemEntry(vault, contact.id)).toEqual(expectedFields)
  })

  it("clears the id of an entry that another app deleted", async () => {
    const { vault, addressBook, contact } = await createImportedContact()
    await addressBook.deleteContact(NORA.id)

    await reviewSystemEntry(vault, contact.id)

    expect(await getContact(vault, contact.id)).toMatchObject({ systemId: null })
  })
})

describe("deleteSystemEntry", () => {
  it("deletes only the imported entry", async () => {
    const { vault, addressBook, contact } = await createImportedContact()
    const otherEntry = addressBook.putContact({ givenName: "Sam" })

    await deleteSystemEntry(vault, contact.id)

    expect(addressBook.getContacts()).toEqual([otherEntry])
  })

  it("keeps an entry that changed after the review", async () => {
    const { vault, addressBook, contact } = await createImportedContact()
    addressBook.putContact({ ...NORA, note: "Door code 4412" })

    expect(await deleteSystemEntry(vault, contact.id)).toBe("changed")
    expect(addressBook.getContacts()).toHaveLength(1)
  })

  it("deletes an entry whose differences the user accepted", async () => {
    const { vault, addressBook, contact } = await createImportedContact()
    addressBook.putContact({ ...NORA, note: "Door code 4412" })

    expect(await deleteSystemEntry(vault, contact.id, ["note"])).toBe("deleted")
  })

  it("keeps the entry when the vault's photo is damaged", async () => {
    const { vault, contact } = await createImportedContact()
    corruptFile(vault.files.getFileUri(String(contact.photoFileId)))

    expect(await deleteSystemEntry(vault, contact.id)).toBe("changed")
  })

  it("keeps another person who has the same id on a new phone", async () => {
    const { vault, addressBook, contact } = await createImportedContact()
    const otherEntry = addressBook.putContact({ id: NORA.id, givenName: "Sam" })

    await deleteSystemEntry(vault, contact.id, ["givenName"])

    expect(addressBook.getContacts()).toEqual([otherEntry])
  })

  it("reports a deletion that the phone ignored", async () => {
    const { vault, addressBook, contact } = await createImportedContact()
    addressBook.areWritesIgnored = true

    expect(await deleteSystemEntry(vault, contact.id)).toBe("rejected")
  })
})
