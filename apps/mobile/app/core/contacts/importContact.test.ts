import {
  addHiddenContact,
  BASIC_CONTACT,
  COMPLETE_FIELDS,
  importNewContact,
  PHOTO_BYTES,
  readContactPhoto,
} from "@test/support/contacts/contactFixtures"
import { readStoredContent } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"
import { listEncryptedFiles } from "@test/support/vault/mediaFixtures"

import { countContacts } from "./contactQueries"
import { saveContact } from "./editContact"
import { importContact } from "./importContact"

const NORA = { ...BASIC_CONTACT, id: "7" }
const OTHER_PHONES = [{ label: "work", value: "202 555 0199" }]

describe("importContact", () => {
  it("keeps every field", async () => {
    const contact = await importNewContact(await createVaultFixture(), COMPLETE_FIELDS)

    expect(contact.fields).toEqual(COMPLETE_FIELDS)
  })

  it.each([false, true])(
    "keeps the photo's bytes when isDecodingFailing=%s",
    async (isDecodingFailing) => {
      const fixture = await createVaultFixture()
      fixture.services.mediaProcessor.isDecodingFailing = isDecodingFailing

      const contact = await importNewContact(fixture, { ...NORA, photo: PHOTO_BYTES })

      expect(await readContactPhoto(fixture.vault, contact)).toEqual(PHOTO_BYTES)
    },
  )

  it("stores nothing in plaintext", async () => {
    const fixture = await createVaultFixture()

    await importNewContact(fixture, { ...COMPLETE_FIELDS, photo: PHOTO_BYTES })

    const content = readStoredContent(fixture.services)
    expect(["Harbor", "555-0143", "PORTRAIT"].filter((text) => content.includes(text))).toEqual([])
  })

  it("reports a contact outside limited access", async () => {
    const { vault, services } = await createVaultFixture()
    services.addressBook.inaccessibleIds.add(services.addressBook.putContact(NORA).id)

    expect(await importContact(vault, NORA.id)).toEqual({ status: "inaccessible" })
  })

  it("reports a contact that the system cannot read", async () => {
    const { vault, services } = await createVaultFixture()
    jest.spyOn(services.addressBook, "findContact").mockRejectedValue(new Error("Invalid date"))

    expect(await importContact(vault, NORA.id)).toEqual({ status: "unreadable" })
  })
})

describe("a second import", () => {
  it.each([
    ["the same entry", NORA, 1],
    ["the entry under a new name", { ...NORA, familyName: "Berg" }, 1],
    ["the entry under a new id", { ...NORA, id: "8" }, 1],
    ["a namesake", { ...NORA, id: "8", phones: OTHER_PHONES }, 2],
    ["another person under the same id", { id: "7", givenName: "Sam", phones: OTHER_PHONES }, 2],
  ])("of %s gives one contact per person", async (_description, options, expectedCount) => {
    const fixture = await createVaultFixture()
    await importNewContact(fixture, NORA)

    await importNewContact(fixture, options)

    expect(await countContacts(fixture.vault)).toBe(expectedCount)
  })

  it("adds new values to the edits made in the vault", async () => {
    const fixture = await createVaultFixture()
    const { id, fields } = await importNewContact(fixture, NORA)
    await saveContact(fixture.vault, id, { ...fields, givenName: "N", note: "Private" })

    const merged = await importNewContact(fixture, {
      ...NORA,
      phones: [...NORA.phones, ...OTHER_PHONES],
      note: "Public",
    })

    expect(merged.fields).toMatchObject({
      givenName: "N",
      note: "Private\n\nPublic",
      phones: [...NORA.phones, ...OTHER_PHONES],
    })
  })

  it("leaves no files of the earlier photo", async () => {
    const fixture = await createVaultFixture()
    await addHiddenContact(fixture, { ...NORA, photo: PHOTO_BYTES })

    await importNewContact(fixture, { ...NORA, photo: PHOTO_BYTES.slice(1) })

    expect(listEncryptedFiles(fixture.vault)).toHaveLength(2)
  })
})
