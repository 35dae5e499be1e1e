import type { FieldName, SystemContact } from "@/services/addressBook"

import { listMissingFields } from "./compareFields"
import { deleteContact, updateContact } from "./contactCommands"
import { decryptPhoto, findIntactPhotoId } from "./contactPhoto"
import { getContact } from "./contactQueries"
import { findSystemEntry } from "./systemEntry"
import type { HiddenContact } from "./tables"
import type { VaultContext } from "../session/context"

type RestoreResult =
  | { status: "restored" | "rejected" }
  /** The address book has the contact without `missingFields`, so the vault keeps its copy. */
  | { status: "partial"; missingFields: FieldName[] }

/** Moves a contact to the address book. It leaves the vault only once all of it is seen there. */
export async function restoreContact(
  vault: VaultContext,
  contactId: string,
): Promise<RestoreResult> {
  const contact = await getContact(vault, contactId)
  const entry = (await findCompleteEntry(vault, contact)) ?? (await writeEntry(vault, contact))
  if (!entry) return { status: "rejected" }
  await updateContact(vault, contactId, { systemId: entry.id })

  const missingFields = listUnwrittenFields(contact, entry)
  if (missingFields.length > 0) return { status: "partial", missingFields }
  await deleteContact(vault, contactId)
  return { status: "restored" }
}

/** Finds an entry that holds all that this phone accepts, which a write would only duplicate. */
async function findCompleteEntry(
  vault: VaultContext,
  contact: HiddenContact,
): Promise<SystemContact | null> {
  const { unsupportedFields } = vault.services.addressBook
  const entry = await findSystemEntry(vault, contact)
  if (!entry) return null
  const isComplete = listUnwrittenFields(contact, entry).every((name) =>
    unsupportedFields.includes(name),
  )
  return isComplete ? entry : null
}

/** Returns the new entry as the address book reads it back, or null when it has none. */
async function writeEntry(
  vault: VaultContext,
  contact: HiddenContact,
): Promise<SystemContact | null> {
  const { addressBook } = vault.services
  const photoFileId = await findIntactPhotoId(vault, contact)
  const photo = photoFileId === null ? null : await decryptPhoto(vault, photoFileId)
  const systemId = await addressBook
    .createContact(contact.fields, photo?.uri ?? null)
    .catch(() => null)
  await photo?.deleteFile()
  return systemId === null ? null : addressBook.findContact(systemId)
}

function listUnwrittenFields(contact: HiddenContact, entry: SystemContact): FieldName[] {
  const names = listMissingFields(contact.fields, entry.fields)
  return contact.photoFileId !== null && entry.photo === null ? [...names, "photo"] : names
}
