import type { ReportReason } from "@alcove/protocol"
import { eq } from "drizzle-orm"

import { findContactRow, listConnectedContacts } from "./contactRows"
import { normalizeName } from "./normalizeName"
import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { releaseAttachmentFiles } from "../messages/messageRows"
import { blockedContacts, chatContacts, type ContactRow, messages } from "../tables"

export async function renameContact(
  vault: VaultContext,
  contactId: string,
  name: string,
): Promise<{ status: "renamed" | "empty" }> {
  const alias = normalizeName(name)
  if (alias === null) return { status: "empty" }
  await updateContact(vault, contactId, { alias })
  return { status: "renamed" }
}

export function setContactVerified(
  vault: VaultContext,
  contactId: string,
  verified: boolean,
): Promise<void> {
  return updateContact(vault, contactId, { verified })
}

/** Emits no change, so that it can run on every keystroke. Emit `["chats"]` when typing ends. */
export async function saveDraft(
  { database }: VaultContext,
  contactId: string,
  draft: string,
): Promise<void> {
  await database.queries.update(chatContacts).set({ draft }).where(eq(chatContacts.id, contactId))
}

/** Deletes the chat, its media and its keys at once. The relay is told when it can be reached. */
export function removeContact(vault: VaultContext, contactId: string): Promise<void> {
  return deleteContact(vault, contactId, null)
}

/** Removes the contact too. The relay receives `reason` and no message. */
export function reportContact(
  vault: VaultContext,
  contactId: string,
  reason: ReportReason,
): Promise<void> {
  return deleteContact(vault, contactId, reason)
}

async function updateContact(
  { database, changes }: VaultContext,
  contactId: string,
  values: Partial<ContactRow>,
): Promise<void> {
  await database.queries.update(chatContacts).set(values).where(eq(chatContacts.id, contactId))
  changes.emit(["chats"])
}

function deleteContact(
  vault: VaultContext,
  contactId: string,
  reportReason: ReportReason | null,
): Promise<void> {
  return runChatTransaction(vault, async (transaction) => {
    const { queries } = transaction
    const contact = await findContactRow(queries, contactId)
    if (!contact) return
    await releaseAttachmentFiles(queries, eq(messages.contactId, contactId))
    await queries.delete(chatContacts).where(eq(chatContacts.id, contactId))
    transaction.changedContactIds.add(contactId)
    transaction.hasDeletedContent = true

    // Removing an ended chat must not end a newer pairing with the same peer.
    const { relayUserId } = contact
    const remainingContacts = await listConnectedContacts(queries)
    const hasNewerChat = remainingContacts.some((other) => other.relayUserId === relayUserId)
    if (hasNewerChat && reportReason === null) return
    await queries
      .insert(blockedContacts)
      .values({ relayUserId, reportReason })
      .onConflictDoNothing()
  })
}
