import { and, eq, inArray, ne } from "drizzle-orm"

import { releaseFiles } from "../../storage/fileRecords"
import type { Queries } from "../../storage/VaultDatabase"
import { matchPayloadId } from "../delivery/outboxRows"
import { removeViewOnceContent } from "../messages/messageRows"
import { attachments, chatIdentity, messages, outbox, ratchets } from "../tables"
import { findIdentity } from "./identity"

/**
 * Strips from a copy of the database what a backup must not hold: ratchet state, view-once items
 * and partial downloads. Their files are released in the copy. The first unlock of the restored
 * copy claims the identity and starts new ratchets.
 */
export async function prepareChatSnapshot(snapshot: Queries): Promise<void> {
  await snapshot.update(ratchets).set({ state: null, starterKey: null })
  await snapshot.delete(outbox).where(inArray(outbox.type, ["start", "delivered"]))
  await snapshot.update(outbox).set({ envelope: null })
  await removeViewOnceItems(snapshot)
  await removePartialDownloads(snapshot)

  const isRegistered = Boolean((await findIdentity(snapshot))?.credentials)
  if (isRegistered) await snapshot.update(chatIdentity).set({ state: "restored" })
  else await snapshot.delete(chatIdentity)
}

async function removeViewOnceItems(snapshot: Queries): Promise<void> {
  const rows = await snapshot
    .select({ sequence: messages.sequence, contactId: messages.contactId, id: messages.id })
    .from(attachments)
    .innerJoin(messages, eq(messages.sequence, attachments.messageSequence))
    .where(and(eq(messages.viewOnce, true), ne(attachments.state, "removed")))

  for (const { sequence, contactId, id } of rows) {
    await removeViewOnceContent(snapshot, sequence)
    await snapshot.delete(outbox).where(matchPayloadId(contactId, id))
    await snapshot
      .update(messages)
      .set({ state: "failed" })
      .where(and(eq(messages.sequence, sequence), eq(messages.state, "queued")))
  }
}

async function removePartialDownloads(snapshot: Queries): Promise<void> {
  const isPartial = ne(attachments.state, "stored")
  const rows = await snapshot
    .select({ fileId: attachments.fileId })
    .from(attachments)
    .where(isPartial)
  await releaseFiles(
    snapshot,
    rows.map(({ fileId }) => fileId),
  )
  await snapshot.update(attachments).set({ fileId: null }).where(isPartial)
}
