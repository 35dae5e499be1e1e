import isEqual from "fast-deep-equal"

import {
  type ContactFields,
  type FieldName,
  type LabeledValue,
  LIST_FIELDS,
  type ListFieldName,
  TEXT_FIELDS,
  type TextFieldName,
} from "@/services/addressBook"

import { getDisplayName, joinNonEmpty } from "./contactFields"
import { normalizePhoneNumber } from "./phoneNumber"

/** Names the fields in which `source` holds something that `copy` does not. */
export function listMissingFields(source: ContactFields, copy: ContactFields): FieldName[] {
  return [
    ...TEXT_FIELDS.filter((name) => isTextMissing(source, copy, name)),
    ...LIST_FIELDS.filter((name) => listMissingEntries(source, copy, name).length > 0),
  ]
}

/** Adds what `copy` lacks. Where both have a value for a one-line field, that of `copy` stays. */
export function mergeFields(source: ContactFields, copy: ContactFields): ContactFields {
  const merged = { ...copy, isFavorite: source.isFavorite }
  for (const name of TEXT_FIELDS) merged[name] ||= source[name]
  for (const name of LIST_FIELDS) {
    Object.assign(merged, { [name]: [...copy[name], ...listMissingEntries(source, copy, name)] })
  }
  if (isTextMissing(source, copy, "note"))
    merged.note = joinNonEmpty([copy.note, source.note], "\n\n")
  return merged
}

/**
 * Tells whether two records with the same system id describe one person. The id alone does not:
 * after a backup is restored on another phone, it belongs to someone else.
 */
export function isSamePerson(first: ContactFields, second: ContactFields): boolean {
  return getDisplayName(first) === getDisplayName(second) || hasSharedRecipient(first, second)
}

/** Tells whether the two have a phone number or an email address in common. */
export function hasSharedRecipient(first: ContactFields, second: ContactFields): boolean {
  return (["phones", "emails"] as const).some(
    (name) => listMissingEntries(first, second, name).length < first[name].length,
  )
}

function isTextMissing(source: ContactFields, copy: ContactFields, name: TextFieldName): boolean {
  const text = source[name].trim()
  if (name === "note") return !copy.note.includes(text)
  return text !== "" && text !== copy[name].trim()
}

/** Labels are not compared, because each platform renames some of the other's. */
function listMissingEntries(
  source: ContactFields,
  copy: ContactFields,
  name: ListFieldName,
): LabeledValue<unknown>[] {
  const getValue = ({ value }: LabeledValue<unknown>): unknown =>
    name === "phones" ? normalizePhoneNumber(String(value)) : value
  return source[name].filter(
    (entry) => !copy[name].some((candidate) => isEqual(getValue(candidate), getValue(entry))),
  )
}
