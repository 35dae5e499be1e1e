import { eq, or } from "drizzle-orm"

import type { SystemContact } from "@/services/addressBook"

import { hasSharedRecipient, isSamePerson, mergeFields } from "./compareFields"
import { buildFieldColumns } from "./contactIndex"
import { encryptPhoto, type StoredPhoto } from "./contactPhoto"
import { type HiddenContact, hiddenContacts } from "./tables"
import { generateId } from "../crypto/primitives"
import type { VaultContext } from "../session/context"
import { releaseFiles, retainFiles } from "../storage/fileRecords"
import type { Queries } from "../storage/VaultDatabase"

type ImportResult =
  | { status: "imported" | "merged"; contactId: string }
  /** The contact is outside iOS's limited access, or was deleted after it was picked. */
  | { status: "inaccessible" }
  /** Android rejects the whole contact when one of its dates is free text. */
  | { status: "unreadable" }

/** Copies a system contact into the vault, or into the copy that the vault already has. */
export async function importContact(vault: VaultContext, systemId: string): Promise<ImportResult> {
  const { addressBook, clock, sodium } = vault.services
  const [lookup] = await Promise.allSettled([addressBook.findContact(systemId)])
  if (lookup.status === "rejected") return { status: "unreadable" }
  const source = lookup.value
  if (!source) return { status: "inaccessible" }

  const photo = source.photo && (await encryptPhoto(vault, source.photo))
  const result = await vault.database.runTransaction(async (transaction): Promise<ImportResult> => {
    const copy = await findCopy(transaction, source)
    const contactId = copy?.id ?? generateId(sodium)
    const columns = {
      ...buildFieldColumns(copy ? mergeFields(source.fields, copy.fields) : source.fields),
      draft: copy?.draft ? mergeFields(source.fields, copy.draft) : null,
      systemId,
    }
    await transaction
      .insert(hiddenContacts)
      .values({ ...columns, id: contactId, addedAt: clock.getCurrentTimeMs() })
      .onConflictDoUpdate({ target: hiddenContacts.id, set: columns })
    if (photo) {
      if (copy) await releaseFiles(transaction, [copy.photoFileId, copy.thumbnailFileId])
      await attachPhoto(transaction, contactId, photo)
    }
    return { status: copy ? "merged" : "imported", contactId }
  })
  vault.changes.emit(["contacts"])
  await vault.files.deleteReleasedFiles()
  return result
}

/** A syncing account can recreate a deleted contact under a new id, so names are compared too. */
async function findCopy(
  queries: Queries,
  source: SystemContact,
): Promise<HiddenContact | undefined> {
  const { sortKey } = buildFieldColumns(source.fields)
  const candidates = await queries
    .select()
    .from(hiddenContacts)
    .where(or(eq(hiddenContacts.systemId, source.id), eq(hiddenContacts.sortKey, sortKey)))
  return candidates.find(({ systemId, fields }) =>
    systemId === source.id
      ? isSamePerson(source.fields, fields)
      : hasSharedRecipient(source.fields, fields),
  )
}

async function attachPhoto(
  transaction: Queries,
  contactId: string,
  { original, thumbnail }: StoredPhoto,
): Promise<void> {
  await retainFiles(transaction, thumbnail ? [original, thumbnail] : [original])
  await transaction
    .update(hiddenContacts)
    .set({ photoFileId: original.fileId, thumbnailFileId: thumbnail?.fileId ?? null })
    .where(eq(hiddenContacts.id, contactId))
}
