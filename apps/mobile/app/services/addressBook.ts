export const TEXT_FIELDS = [
  "prefix",
  "givenName",
  "middleName",
  "familyName",
  "suffix",
  "nickname",
  "maidenName",
  "phoneticGivenName",
  "phoneticMiddleName",
  "phoneticFamilyName",
  "company",
  "phoneticCompanyName",
  "department",
  "jobTitle",
  "note",
] as const

export const LIST_FIELDS = [
  "phones",
  "emails",
  "addresses",
  "dates",
  "urls",
  "relations",
  "otherNames",
  "socialProfiles",
  "messengers",
] as const

export const BIRTHDAY_LABEL = "birthday"

export type TextFieldName = (typeof TEXT_FIELDS)[number]
export type ListFieldName = (typeof LIST_FIELDS)[number]
export type FieldName = TextFieldName | ListFieldName | "photo"

export interface LabeledValue<Value = string> {
  /** One of the system's own names, such as `mobile` or `birthday`, or the user's text. */
  label: string
  value: Value
}

export type PostalAddress = Record<"street" | "city" | "region" | "postcode" | "country", string>
export type OnlineAccount = Record<"service" | "username" | "userId" | "url", string>

export interface ContactDate {
  year: number | null
  /** From 1. */
  month: number
  day: number
  /** Null for the Gregorian calendar. Only an iOS birthday can use another. */
  calendar: string | null
}

/** A text field that is not set is empty. */
export interface ContactFields extends Record<TextFieldName, string> {
  isFavorite: boolean
  phones: LabeledValue[]
  emails: LabeledValue[]
  addresses: LabeledValue<PostalAddress>[]
  dates: LabeledValue<ContactDate>[]
  urls: LabeledValue[]
  relations: LabeledValue[]
  otherNames: LabeledValue[]
  socialProfiles: LabeledValue<OnlineAccount>[]
  messengers: LabeledValue<OnlineAccount>[]
}

export type ContactEntry = LabeledValue<string | PostalAddress | ContactDate | OnlineAccount>

export interface SystemContact {
  /** Valid on this phone only: Android numbers its contacts from 1. */
  id: string
  fields: ContactFields
  photo: Uint8Array | null
}

/** The phone's own contacts. Every method but `requestAccess` needs the permission. */
export interface AddressBook {
  /** The fields that this platform lets the app neither read nor write. */
  readonly unsupportedFields: readonly FieldName[]
  requestAccess(): Promise<boolean>
  /** Returns the chosen contact's id, or null when the picker is dismissed. */
  pickContact(): Promise<string | null>
  /** Returns null when the contact is missing, or lies outside iOS's limited access. */
  findContact(id: string): Promise<SystemContact | null>
  /** Returns the new contact's id. Both platforms re-encode the photo. */
  createContact(fields: ContactFields, photoUri: string | null): Promise<string>
  /** Shows no dialog, and reaches every account that syncs the contact. */
  deleteContact(id: string): Promise<void>
}
