import { isExists } from "date-fns/isExists"
import { eq } from "drizzle-orm"
import isEqual from "fast-deep-equal"
import { z } from "zod"

import {
  type ContactDate,
  type ContactFields,
  type LabeledValue,
  LIST_FIELDS,
  type ListFieldName,
  TEXT_FIELDS,
} from "@/services/addressBook"

import { updateContact } from "./contactCommands"
import { getDisplayName, LEAP_YEAR } from "./contactFields"
import { buildFieldColumns } from "./contactIndex"
import { getContact } from "./contactQueries"
import { normalizePhoneNumber } from "./phoneNumber"
import { hiddenContacts } from "./tables"
import type { VaultContext } from "../session/context"

/** Android stores four-digit years only. */
const MIN_YEAR = 1000

export interface DraftErrors {
  isNameMissing: boolean
  /** The indexes of each list's invalid entries. */
  invalidIndexes: Partial<Record<ListFieldName, number[]>>
}

/** Returns null for a valid draft. Values that `saved` already holds are never refused. */
export function findDraftErrors(draft: ContactFields, saved: ContactFields): DraftErrors | null {
  const isNameMissing = getDisplayName(cleanFields(draft)) === "" && getDisplayName(saved) !== ""
  const invalidIndexes = {
    phones: listInvalidIndexes(draft.phones, saved.phones, isValidPhoneNumber),
    emails: listInvalidIndexes(draft.emails, saved.emails, isValidEmail),
    dates: listInvalidIndexes(draft.dates, saved.dates, isValidDate),
  }
  const hasErrors = isNameMissing || Object.values(invalidIndexes).flat().length > 0
  return hasErrors ? { isNameMissing, invalidIndexes } : null
}

/** Runs on every keystroke, because a lock gives no time to save. It therefore emits no change. */
export async function storeDraft(
  { database }: VaultContext,
  contactId: string,
  draft: ContactFields | null,
): Promise<void> {
  await database.queries
    .update(hiddenContacts)
    .set({ draft })
    .where(eq(hiddenContacts.id, contactId))
}

export function discardDraft(vault: VaultContext, contactId: string): Promise<void> {
  return updateContact(vault, contactId, { draft: null })
}

export async function saveContact(
  vault: VaultContext,
  contactId: string,
  draft: ContactFields,
): Promise<"saved" | "invalid"> {
  const { fields } = await getContact(vault, contactId)
  if (findDraftErrors(draft, fields)) return "invalid"
  await updateContact(vault, contactId, { ...buildFieldColumns(cleanFields(draft)), draft: null })
  return "saved"
}

/** Trims text, and drops the entries that were added but left blank. */
function cleanFields(draft: ContactFields): ContactFields {
  const fields = { ...draft }
  for (const name of TEXT_FIELDS) fields[name] = draft[name].trim()
  for (const name of LIST_FIELDS) {
    const entries = draft[name].map(({ label, value }) => ({
      label,
      value: typeof value === "string" ? value.trim() : value,
    }))
    Object.assign(fields, { [name]: entries.filter(({ value }) => !isBlank(value)) })
  }
  return fields
}

function isBlank(value: unknown): boolean {
  if (typeof value === "string") return value.trim() === ""
  return value && typeof value === "object" ? Object.values(value).every(isBlank) : !value
}

function listInvalidIndexes<Value>(
  entries: LabeledValue<Value>[],
  savedEntries: LabeledValue<Value>[],
  isValid: (value: Value) => boolean,
): number[] {
  return entries.flatMap(({ value }, index) => {
    const isSaved = savedEntries.some((saved) => isEqual(saved.value, value))
    return isSaved || isBlank(value) || isValid(value) ? [] : index
  })
}

function isValidPhoneNumber(phoneNumber: string): boolean {
  return /\d/.test(normalizePhoneNumber(phoneNumber))
}

function isValidEmail(address: string): boolean {
  return z.regexes.unicodeEmail.test(address.trim())
}

function isValidDate({ year, month, day, calendar }: ContactDate): boolean {
  if (calendar !== null) return month > 0 && day > 0
  const fullYear = year ?? LEAP_YEAR
  return fullYear >= MIN_YEAR && isExists(fullYear, month - 1, day)
}
