import { Contact, ContactField, NonGregorianCalendar, requestPermissionsAsync } from "expo-contacts"
import { File } from "expo-file-system"
import { Platform } from "react-native"
import { z } from "zod"

import {
  type AddressBook,
  BIRTHDAY_LABEL,
  type ContactFields,
  type FieldName,
} from "@/services/addressBook"

import { buildCreateRecord, buildNativeDate, parseContactDetails } from "./addressBookRecords"

/** On iOS, notes need an entitlement that Apple grants on request. */
const IOS_UNSUPPORTED_FIELDS: FieldName[] = ["note", "otherNames"]
const ANDROID_UNSUPPORTED_FIELDS: FieldName[] = [
  "nickname",
  "maidenName",
  "socialProfiles",
  "messengers",
]
/** iOS writes each requested image to the cache directory. */
const REQUESTED_FIELDS = Object.values(ContactField).filter(
  (field) => field !== ContactField.THUMBNAIL,
)

const notFoundErrorSchema = z.object({ code: z.literal("ERR_CONTACT_NOT_FOUND") })

export const nativeAddressBook: AddressBook = {
  unsupportedFields: Platform.OS === "ios" ? IOS_UNSUPPORTED_FIELDS : ANDROID_UNSUPPORTED_FIELDS,

  async requestAccess() {
    return (await requestPermissionsAsync()).granted
  },

  async pickContact() {
    const contact = await Contact.presentPicker()
    return contact?.id ?? null
  },

  async findContact(id) {
    const details = await new Contact(id).getDetails(REQUESTED_FIELDS).catch(ignoreNotFound)
    if (!details) return null
    const photo = details.image ? await readPhoto(details.image) : null
    return { id, fields: parseContactDetails(details), photo }
  },

  async createContact(fields, photoUri) {
    if (Platform.OS === "ios") return createIosContact(fields, photoUri)
    return (await Contact.create(buildCreateRecord(fields, photoUri))).id
  },

  async deleteContact(id) {
    await new Contact(id).delete()
  },
}

function ignoreNotFound(error: unknown): null {
  if (notFoundErrorSchema.safeParse(error).success) return null
  throw error
}

/** On Android `uri` names the provider's own file. On iOS it names a copy, which is deleted. */
async function readPhoto(uri: string): Promise<Uint8Array | null> {
  const file = new File(uri)
  if (!file.exists) return null
  try {
    return await file.bytes()
  } finally {
    if (Platform.OS === "ios") file.delete()
  }
}

/** iOS keeps birthdays apart from other dates, and `Contact.create` accepts but ignores them. */
async function createIosContact(fields: ContactFields, photoUri: string | null): Promise<string> {
  const birthdays = fields.dates.filter(({ label }) => label === BIRTHDAY_LABEL)
  const gregorian = birthdays.find(({ value }) => value.calendar === null)
  const alternate = birthdays.find(({ value }) => value.calendar !== null)
  const dates = fields.dates.filter((entry) => entry !== gregorian && entry !== alternate)

  const contact = await Contact.create(buildCreateRecord({ ...fields, dates, note: "" }, photoUri))
  if (gregorian) await contact.setBirthday(buildNativeDate(gregorian.value))
  if (alternate) {
    const calendar = z.enum(NonGregorianCalendar).parse(alternate.value.calendar)
    await contact.setNonGregorianBirthday({ ...buildNativeDate(alternate.value), calendar })
  }
  return contact.id
}
