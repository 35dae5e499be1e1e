import {
  BIRTHDAY_LABEL,
  type ContactDate,
  type ContactFields,
  type LabeledValue,
  type OnlineAccount,
  type PostalAddress,
  type TextFieldName,
} from "@/services/addressBook"

import { getDisplayName } from "../contacts/contactFields"
import { encodeUtf8 } from "../crypto/encoding"

/** RFC 2426 allows 75 bytes a line, and a continuation line starts with a space. */
const MAX_SEGMENT_BYTES = 74
const LINE_FOLD = encodeUtf8("\r\n ")
const LINE_END = encodeUtf8("\r\n")

const TEXT_PROPERTIES: [string, TextFieldName][] = [
  ["NICKNAME", "nickname"],
  ["X-MAIDENNAME", "maidenName"],
  ["X-PHONETIC-FIRST-NAME", "phoneticGivenName"],
  ["X-PHONETIC-MIDDLE-NAME", "phoneticMiddleName"],
  ["X-PHONETIC-LAST-NAME", "phoneticFamilyName"],
  ["X-PHONETIC-ORG", "phoneticCompanyName"],
  ["TITLE", "jobTitle"],
  ["NOTE", "note"],
]

const LABEL_TYPES = new Map([
  ["home", "HOME"],
  ["work", "WORK"],
  ["mobile", "CELL"],
  ["pager", "PAGER"],
  ["faxHome", "HOME,FAX"],
  ["faxWork", "WORK,FAX"],
])

/** `value` is already escaped. */
type LabeledProperty = [name: string, label: string, value: string]

/** Encodes one vCard 3.0, with the extensions that Apple's and Google's address books share. */
export function encodeVCard(fields: ContactFields, photoBase64: string | null): Uint8Array[] {
  const { familyName, givenName, middleName, prefix, suffix, company, department } = fields
  const birthday = fields.dates.find(
    ({ label, value }) => label === BIRTHDAY_LABEL && value.calendar === null,
  )
  const otherDates = fields.dates.filter((entry) => entry !== birthday)
  const lines = [
    "BEGIN:VCARD",
    "VERSION:3.0",
    `N:${joinComponents([familyName, givenName, middleName, prefix, suffix])}`,
    `FN:${escapeText(getDisplayName(fields))}`,
    (company || department) && `ORG:${joinComponents([company, department])}`,
    ...TEXT_PROPERTIES.map(
      ([name, field]) => fields[field] && `${name}:${escapeText(fields[field])}`,
    ),
    birthday && `BDAY:${formatDate(birthday.value)}`,
    ...listLabeledProperties({ ...fields, dates: otherDates }).flatMap(formatLabeledProperty),
    photoBase64 && `PHOTO;ENCODING=b:${photoBase64}`,
    "END:VCARD",
  ]
  return lines.flatMap((line) => (line ? foldLine(line) : []))
}

function listLabeledProperties(fields: ContactFields): LabeledProperty[] {
  const dates = fields.dates.map(({ label, value }) => ({
    label: value.calendar === null ? label : `${label} (${value.calendar})`,
    value,
  }))
  return [
    ...mapEntries("TEL", fields.phones, escapeText),
    ...mapEntries("EMAIL", fields.emails, escapeText),
    ...mapEntries("ADR", fields.addresses, formatAddress),
    ...mapEntries("URL", fields.urls, escapeUri),
    ...mapEntries("NICKNAME", fields.otherNames, escapeText),
    ...mapEntries("X-ABDATE", dates, formatDate),
    ...mapEntries("X-ABRELATEDNAMES", fields.relations, escapeText),
    ...mapEntries("X-SOCIALPROFILE", fields.socialProfiles.map(labelWithService), formatAccount),
    ...mapEntries("IMPP", fields.messengers.map(labelWithService), formatAccount),
  ]
}

function mapEntries<Value>(
  name: string,
  entries: LabeledValue<Value>[],
  formatValue: (value: Value) => string,
): LabeledProperty[] {
  return entries.map(({ label, value }) => [name, label, formatValue(value)])
}

/** A parameter cannot be escaped, so the user's own label goes in a property of the same group. */
function formatLabeledProperty([name, label, value]: LabeledProperty, index: number): string[] {
  const type = LABEL_TYPES.get(label)
  if (type) return [`${name};TYPE=${type}:${value}`]
  if (label === "") return [`${name}:${value}`]
  const group = `item${index + 1}`
  return [`${group}.${name}:${value}`, `${group}.X-ABLabel:${escapeText(label)}`]
}

function labelWithService({
  label,
  value,
}: LabeledValue<OnlineAccount>): LabeledValue<OnlineAccount> {
  return { label: value.service || label, value }
}

function formatAccount({ url, username, userId }: OnlineAccount): string {
  return url ? escapeUri(url) : `x-apple:${escapeUri(username || userId)}`
}

function formatAddress({ street, city, region, postcode, country }: PostalAddress): string {
  return joinComponents(["", "", street, city, region, postcode, country])
}

/** Examples: `1988-03-09`, and `--03-09` without a year. */
function formatDate({ year, month, day }: ContactDate): string {
  return [year ?? "-", String(month).padStart(2, "0"), String(day).padStart(2, "0")].join("-")
}

function joinComponents(components: string[]): string {
  return components.map((component) => escapeText(component).replaceAll(";", "\\;")).join(";")
}

/**
 * A semicolon separates only the components of N, ORG and ADR. RFC 2426 escapes it everywhere, but
 * readers built on ical.js, such as Thunderbird, then show the backslash.
 */
function escapeText(text: string): string {
  return text
    .replace(/[\\,]/g, "\\$&")
    .replace(/\r\n|[\r\n\u0085\u2028\u2029]/g, "\\n")
    .replace(/(?!\t)\p{Cc}/gu, "")
}

function escapeUri(uri: string): string {
  return uri.replace(/[\s\\\p{Cc}]/gu, (character) => encodeURIComponent(character))
}

function foldLine(line: string): Uint8Array[] {
  const segments: Uint8Array[] = []
  let remainder = encodeUtf8(line)
  while (remainder.length > MAX_SEGMENT_BYTES) {
    let end = MAX_SEGMENT_BYTES
    while (isContinuationByte(remainder[end])) end--
    segments.push(remainder.subarray(0, end), LINE_FOLD)
    remainder = remainder.subarray(end)
  }
  return [...segments, remainder, LINE_END]
}

function isContinuationByte(byte = 0): boolean {
  return byte >= 0x80 && byte < 0xc0
}
