import { eq, isNotNull } from "drizzle-orm"

import type { Queries } from "../../storage/VaultDatabase"
import { attachments, messages } from "../tables"
import type { AttachmentState } from "../types"

export interface PendingBlob {
  blobId: string
  state: AttachmentState
  contactId: string
  messageId: string
  messageSequence: number
}

/** Returns the received attachments that are not stored yet, oldest first. */
export async function listPendingBlobs(queries: Queries): Promise<PendingBlob[]> {
  const rows = await queries
    .select({
      blobId: attachments.blobId,
      state: attachments.state,
      contactId: messages.contactId,
      messageId: messages.id,
      messageSequence: messages.sequence,
    })
    .from(attachments)
    .innerJoin(messages, eq(messages.sequence, attachments.messageSequence))
    .where(isNotNull(attachments.blobId))
  // With ORDER BY, SQLite would scan every attachment instead of using the partial index.
  return rows
    .flatMap(({ blobId, ...row }) => (blobId === null ? [] : { ...row, blobId }))
    .sort((first, second) => first.messageSequence - second.messageSequence)
}
