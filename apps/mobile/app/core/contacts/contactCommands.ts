import { eq } from "drizzle-orm"

import { getContact } from "./contactQueries"
import { type HiddenContact, hiddenContacts } from "./tables"
import type { VaultContext } from "../session/context"
import { releaseFiles } from "../storage/fileRecords"

export async function updateContact(
  { database, changes }: VaultContext,
  contactId: string,
  columns: Partial<HiddenContact>,
): Promise<void> {
  await database.queries.update(hiddenContacts).set(columns).where(eq(hiddenContacts.id, contactId))
  changes.emit(["contacts"])
}

/** Deletes the vault's copy, and leaves the phone's address book as it is. */
export async function deleteContact(vault: VaultContext, contactId: string): Promise<void> {
  const { photoFileId, thumbnailFileId } = await getContact(vault, contactId)
  await vault.database.runTransaction(async (transaction) => {
    await transaction.delete(hiddenContacts).where(eq(hiddenContacts.id, contactId))
    await releaseFiles(transaction, [photoFileId, thumbnailFileId])
  })
  vault.changes.emit(["contacts"])
  await vault.files.deleteReleasedFiles()
}
