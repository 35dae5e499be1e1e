import { addHiddenContact, BASIC_CONTACT } from "@test/support/contacts/contactFixtures"
import { createVaultFixture } from "@test/support/TestDevice"

import { EMPTY_FIELDS } from "./contactFields"
import { getContact, listContacts } from "./contactQueries"
import { findDraftErrors, saveContact } from "./editContact"

const SAVED = { ...EMPTY_FIELDS, ...BASIC_CONTACT }

function createEntries<Value>(...values: Value[]) {
  return values.map((value) => ({ label: "home", value }))
}

function createDates(day: number, month: number, year: number | null) {
  return { dates: createEntries({ day, month, year, calendar: null }) }
}

describe("findDraftErrors", () => {
  it.each([
    { emails: createEntries(" zoë@bücher.example ") },
    { phones: createEntries("1-800-EXAMPLE", "٥٥٥ ٠١٤٣") },
    { givenName: "", familyName: "" },
    createDates(29, 2, null),
    createDates(0, 0, null),
  ])("accepts %j", (changes) => {
    expect(findDraftErrors({ ...SAVED, ...changes }, SAVED)).toBeNull()
  })

  it.each([
    [{ emails: createEntries("a@example.com", "nora at example") }, { emails: [1] }],
    [{ phones: createEntries("none") }, { phones: [0] }],
    [createDates(29, 2, 2023), { dates: [0] }],
    [createDates(9, 3, 88), { dates: [0] }],
    [createDates(9, 0, null), { dates: [0] }],
  ])("marks the invalid entry of %j", (changes, invalidIndexes) => {
    expect(findDraftErrors({ ...SAVED, ...changes }, SAVED)).toMatchObject({ invalidIndexes })
  })

  it("accepts an unusual value that came from the address book", () => {
    const saved = { ...SAVED, emails: createEntries("ask reception") }

    expect(findDraftErrors({ ...saved, note: "Moved" }, saved)).toBeNull()
  })
})

describe("saveContact", () => {
  it("makes the new name searchable", async () => {
    const fixture = await createVaultFixture()
    const { id } = await addHiddenContact(fixture)

    await saveContact(fixture.vault, id, { ...SAVED, familyName: " Åberg " })

    const { contacts } = await listContacts(fixture.vault, "aberg")
    expect(contacts).toMatchObject([{ displayName: "Nora Åberg" }])
  })

  it("drops entries that were left blank", async () => {
    const fixture = await createVaultFixture()
    const { id } = await addHiddenContact(fixture)

    await saveContact(fixture.vault, id, {
      ...SAVED,
      emails: createEntries(" "),
      ...createDates(0, 0, null),
    })

    expect((await getContact(fixture.vault, id)).fields).toEqual(SAVED)
  })

  it("refuses to remove all that identifies the contact", async () => {
    const fixture = await createVaultFixture()
    const { id } = await addHiddenContact(fixture)

    expect(await saveContact(fixture.vault, id, EMPTY_FIELDS)).toBe("invalid")
    expect((await getContact(fixture.vault, id)).fields).toEqual(SAVED)
  })
})
