import { hex } from "@scure/base"

import type { FieldName, SystemContact } from "@/services/addressBook"

import { isSamePerson, listMissingFields } from "./compareFields"
import { updateContact } from "./contactCommands"
import { findIntactPhotoId } from "./contactPhoto"
import { getContact } from "./contactQueries"
import type { HiddenContact } from "./tables"
import { hashBytes } from "../crypto/primitives"
import type { VaultContext } from "../session/context"

type DeletionStatus = "deleted" | "changed" | "rejected"

/** Returns the address book's entry for `contact`, and never that of another person. */
export async function findSystemEntry(
  { services }: VaultContext,
  { systemId, fields }: HiddenContact,
): Promise<SystemContact | null> {
  const entry = systemId === null ? null : await services.addressBook.findContact(systemId)
  return entry && isSamePerson(entry.fields, fields) ? entry : null
}

/**
 * Names the fields that only the system entry holds, which deleting it would lose. Returns null,
 * and clears `systemId`, when the address book no longer has the entry.
 */
export async function reviewSystemEntry(
  vault: VaultContext,
  contactId: string,
): Promise<FieldName[] | null> {
  const contact = await getContact(vault, contactId)
  const entry = await findSystemEntry(vault, contact)
  if (entry) return listUncopiedFields(vault, entry, contact)
  await updateContact(vault, contactId, { systemId: null })
  return null
}

/** Deletes the system entry, unless that would now lose more than `acceptedLosses`. */
export async function deleteSystemEntry(
  vault: VaultContext,
  contactId: string,
  acceptedLosses: FieldName[] = [],
): Promise<DeletionStatus> {
  const { addressBook } = vault.services
  const contact = await getContact(vault, contactId)
  const entry = await findSystemEntry(vault, contact)
  if (entry) {
    const losses = await listUncopiedFields(vault, entry, contact)
    if (losses.some((name) => !acceptedLosses.includes(name))) return "changed"
    // A read-only account may throw or do nothing, so only the lookup decides.
    await Promise.allSettled([addressBook.deleteContact(entry.id)])
    if (await addressBook.findContact(entry.id)) return "rejected"
  }
  await updateContact(vault, contactId, { systemId: null })
  return "deleted"
}

async function listUncopiedFields(
  vault: VaultContext,
  entry: SystemContact,
  contact: HiddenContact,
): Promise<FieldName[]> {
  const names = listMissingFields(entry.fields, contact.fields)
  const isPhotoLost =
    entry.photo !== null && !(await hasIdenticalPhoto(vault, contact, entry.photo))
  return isPhotoLost ? [...names, "photo"] : names
}

async function hasIdenticalPhoto(
  vault: VaultContext,
  contact: HiddenContact,
  photo: Uint8Array,
): Promise<boolean> {
  const { sodium } = vault.services
  const fileId = await findIntactPhotoId(vault, contact)
  if (fileId === null) return false
  const storedPhoto = await vault.files.decryptBytes({ fileId })
  return hex.encode(hashBytes(sodium, storedPhoto)) === hex.encode(hashBytes(sodium, photo))
}
