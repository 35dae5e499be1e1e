import { format } from "date-fns/format"

import { joinNonEmpty, LEAP_YEAR } from "@/core/contacts/contactFields"
import type { HiddenContact } from "@/core/contacts/tables"
import { i18n } from "@/i18n/i18n"
import type { ContactDate, ContactEntry, FieldName, ListFieldName } from "@/services/addressBook"

/** iOS wraps the labels that the library does not know, as in `_$!<Uncle>!$_`. */
const IOS_LABEL_DELIMITERS = /^_\$!<|>!\$_$/g
const CAMEL_CASE_NAME = /^[a-z]+([A-Z][a-z]+)+$/

export function getContactTitle({ displayName }: HiddenContact): string {
  return displayName || i18n.t("contacts.unnamed")
}

/** Example: `Architect · Northlight Studio`. */
export function describeOccupation({ fields, displayName }: HiddenContact): string {
  const parts = [fields.jobTitle, fields.department, fields.company]
  return joinNonEmpty(
    parts.filter((part) => part !== displayName),
    " · ",
  )
}

export function formatFieldNames(names: FieldName[]): string {
  return names.map((name) => i18n.t(`contacts.fields.${name}`)).join(", ")
}

export function formatLabel(label: string, fieldName: ListFieldName): string {
  if (label === "") return i18n.t(`contacts.fields.${fieldName}`)
  const translations = new Map<string, string>(
    Object.entries(i18n.t("contacts.labels", { returnObjects: true })),
  )
  const words = CAMEL_CASE_NAME.test(label)
    ? label.replace(/[A-Z]/g, " $&").toLowerCase()
    : label.replace(IOS_LABEL_DELIMITERS, "")
  return translations.get(label) ?? words.charAt(0).toUpperCase() + words.slice(1)
}

export function formatEntryValue(value: ContactEntry["value"]): string {
  if (typeof value === "string") return value
  if ("month" in value) return formatContactDate(value)
  if ("service" in value) return joinNonEmpty([value.service, value.username || value.url], " · ")
  const locality = joinNonEmpty([value.city, value.region, value.postcode], " ")
  return joinNonEmpty([value.street, locality, value.country], "\n")
}

function formatContactDate({ year, month, day, calendar }: ContactDate): string {
  if (calendar !== null) return i18n.t("contacts.calendarDate", { day, month, calendar })
  return format(
    new Date(year ?? LEAP_YEAR, month - 1, day),
    year === null ? "d MMMM" : "d MMMM yyyy",
  )
}
