import { getContact, iterateContacts } from "@/core/contacts/contactQueries"
import { importContact } from "@/core/contacts/importContact"
import { deleteSystemEntry } from "@/core/contacts/systemEntry"
import type { HiddenContact } from "@/core/contacts/tables"
import type { VaultContext } from "@/core/session/context"
import type { ContactFields } from "@/services/addressBook"
import type { ContactOptions } from "@dev/fakes/FakeAddressBook"

import type { TestServices } from "../createTestServices"

interface VaultFixture {
  vault: VaultContext
  services: TestServices
}

export const PHOTO_BYTES = Uint8Array.from(Buffer.from("PORTRAIT-MARKER ".repeat(40)))

export const BASIC_CONTACT = {
  givenName: "Nora",
  familyName: "Lind",
  phones: [{ label: "mobile", value: "+1 (202) 555-0143" }],
} satisfies ContactOptions

/** Has a value in every field. */
export const COMPLETE_FIELDS: ContactFields = {
  ...BASIC_CONTACT,
  prefix: "Dr.",
  middleName: "Elise",
  suffix: "PhD",
  nickname: "Nono",
  maidenName: "Berg",
  phoneticGivenName: "NOR-ah",
  phoneticMiddleName: "eh-LEEZ",
  phoneticFamilyName: "LINND",
  company: "Harbor Clinic",
  phoneticCompanyName: "HAR-ber",
  department: "Cardiology",
  jobTitle: "Consultant",
  note: "Call after six",
  isFavorite: true,
  emails: [{ label: "work", value: "nora@example.com" }],
  addresses: [
    {
      label: "home",
      value: {
        street: "12 Elm Row",
        city: "Springfield",
        region: "OR",
        postcode: "97400",
        country: "USA",
      },
    },
  ],
  dates: [
    { label: "birthday", value: { year: 1988, month: 3, day: 9, calendar: null } },
    { label: "anniversary", value: { year: null, month: 6, day: 21, calendar: null } },
  ],
  urls: [{ label: "homepage", value: "https://example.com/nora" }],
  relations: [{ label: "sister", value: "Ida Berg" }],
  otherNames: [{ label: "initials", value: "NEL" }],
  socialProfiles: [
    {
      label: "other",
      value: {
        service: "Mastodon",
        username: "nora",
        userId: "7",
        url: "https://example.org/@nora",
      },
    },
  ],
  messengers: [
    {
      label: "home",
      value: { service: "Jabber", username: "nora@example.net", userId: "", url: "" },
    },
  ],
}

/** Adds a contact to the phone and imports it, leaving the system entry. */
export async function importNewContact(
  { vault, services }: VaultFixture,
  options: ContactOptions = BASIC_CONTACT,
): Promise<HiddenContact> {
  const result = await importContact(vault, services.addressBook.putContact(options).id)
  if (!("contactId" in result)) throw new Error(`importContact returned status=${result.status}`)
  return getContact(vault, result.contactId)
}

/** Adds a contact that exists only in the vault. */
export async function addHiddenContact(
  fixture: VaultFixture,
  options?: ContactOptions,
): Promise<HiddenContact> {
  const { id } = await importNewContact(fixture, options)
  const status = await deleteSystemEntry(fixture.vault, id)
  if (status !== "deleted") throw new Error(`deleteSystemEntry returned status=${status}`)
  return getContact(fixture.vault, id)
}

export async function listAllContacts(vault: VaultContext): Promise<HiddenContact[]> {
  const contacts: HiddenContact[] = []
  for await (const contact of iterateContacts(vault)) contacts.push(contact)
  return contacts
}

export async function readContactPhoto(
  { files }: VaultContext,
  { photoFileId }: HiddenContact,
): Promise<Uint8Array | null> {
  return photoFileId === null ? null : files.decryptBytes({ fileId: photoFileId })
}
