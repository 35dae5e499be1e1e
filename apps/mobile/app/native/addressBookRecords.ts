import type { ContactDate as NativeDate, CreateContactRecord } from "expo-contacts"
import { z } from "zod"

import {
  BIRTHDAY_LABEL,
  type ContactDate,
  type ContactFields,
  type LabeledValue,
  TEXT_FIELDS,
} from "@/services/addressBook"

/** For a date without a year, iOS can report `NSDateComponentUndefined`, the largest integer. */
const MAX_YEAR = 9999

/** Whatever the library's types say, any value can be null, and the other platform's are absent. */
const text = z
  .string()
  .nullish()
  .transform((value) => value ?? "")

const date = z
  .object({
    year: z.number().nullish(),
    month: z.number(),
    day: z.number(),
    calendar: z.string().nullish(),
  })
  .transform(({ year, month, day, calendar }): ContactDate => ({
    year: year && year <= MAX_YEAR ? year : null,
    month,
    day,
    calendar: calendar ?? null,
  }))
  .nullish()

const accountShape = { label: text, service: text, username: text, userId: text, url: text }

function createListSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>[]> {
  return z
    .array(z.object(shape))
    .nullish()
    .transform((records) => records ?? [])
}

const textFieldsSchema = z.object({
  prefix: text,
  givenName: text,
  middleName: text,
  familyName: text,
  suffix: text,
  nickname: text,
  maidenName: text,
  phoneticGivenName: text,
  phoneticMiddleName: text,
  phoneticFamilyName: text,
  company: text,
  phoneticCompanyName: text,
  department: text,
  jobTitle: text,
  note: text,
})

const listsSchema = z.object({
  isFavourite: z.boolean().nullish(),
  birthday: date,
  nonGregorianBirthday: date,
  dates: createListSchema({ label: text, date }),
  phones: createListSchema({ label: text, number: text }),
  emails: createListSchema({ label: text, address: text }),
  addresses: createListSchema({
    label: text,
    street: text,
    city: text,
    region: text,
    postcode: text,
    country: text,
  }),
  urlAddresses: createListSchema({ label: text, url: text }),
  relations: createListSchema({ label: text, name: text }),
  extraNames: createListSchema({ label: text, name: text }),
  socialProfiles: createListSchema(accountShape),
  imAddresses: createListSchema(accountShape),
})

/** Converts the result of `Contact.getDetails`. */
export function parseContactDetails(details: unknown): ContactFields {
  const lists = listsSchema.parse(details)
  const birthdays = [lists.birthday, lists.nonGregorianBirthday].map((birthday) => ({
    label: BIRTHDAY_LABEL,
    date: birthday,
  }))
  return {
    ...textFieldsSchema.parse(details),
    isFavorite: lists.isFavourite ?? false,
    phones: listEntries(lists.phones, ({ number }) => number),
    emails: listEntries(lists.emails, ({ address }) => address),
    dates: listEntries([...birthdays, ...lists.dates], (record) => record.date),
    urls: listEntries(lists.urlAddresses, ({ url }) => url),
    relations: listEntries(lists.relations, ({ name }) => name),
    otherNames: listEntries(lists.extraNames, ({ name }) => name),
    addresses: lists.addresses.map(({ label, ...value }) => ({ label, value })),
    socialProfiles: lists.socialProfiles.map(({ label, ...value }) => ({ label, value })),
    messengers: lists.imAddresses.map(({ label, ...value }) => ({ label, value })),
  }
}

/** Builds the argument of `Contact.create`. Each platform ignores the other's keys. */
export function buildCreateRecord(
  fields: ContactFields,
  photoUri: string | null,
): CreateContactRecord {
  const filledNames = TEXT_FIELDS.filter((name) => fields[name] !== "")
  return {
    ...Object.fromEntries(filledNames.map((name) => [name, fields[name]])),
    ...(photoUri !== null && { image: photoUri }),
    isFavourite: fields.isFavorite,
    phones: fields.phones.map(({ label, value }) => ({ label, number: value })),
    emails: fields.emails.map(({ label, value }) => ({ label, address: value })),
    dates: fields.dates.map(({ label, value }) => ({ label, date: buildNativeDate(value) })),
    urlAddresses: fields.urls.map(({ label, value }) => ({ label, url: value })),
    relations: fields.relations.map(({ label, value }) => ({ label, name: value })),
    extraNames: fields.otherNames.map(({ label, value }) => ({ label, name: value })),
    addresses: fields.addresses.map(({ label, value }) => ({ label, ...value })),
    socialProfiles: fields.socialProfiles.map(({ label, value }) => ({ label, ...value })),
    imAddresses: fields.messengers.map(({ label, value }) => ({ label, ...value })),
  }
}

export function buildNativeDate({ year, month, day }: ContactDate): NativeDate {
  return year === null ? { month, day } : { year, month, day }
}

/** Drops the records without a value, which syncing accounts leave on Android. */
function listEntries<NativeRecord extends { label: string }, Value>(
  records: NativeRecord[],
  getValue: (record: NativeRecord) => Value | null | undefined,
): LabeledValue<Value>[] {
  return records.flatMap((record) => {
    const value = getValue(record)
    return value ? [{ label: record.label, value }] : []
  })
}
