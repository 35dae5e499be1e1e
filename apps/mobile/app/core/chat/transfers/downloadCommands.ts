import { eq } from "drizzle-orm"

import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { findStoredMessage } from "../messages/messageRows"
import { attachments } from "../tables"
import type { MessageKey } from "../types"

/** Stops a download and keeps what has arrived. The blob stays on the relay. */
export function pauseDownload(vault: VaultContext, key: MessageKey): Promise<void> {
  return setDownloadState(vault, key, "paused")
}

/** Resumes a download that is `paused`, `noSpace` or `failed`. */
export function retryDownload(vault: VaultContext, key: MessageKey): Promise<void> {
  return setDownloadState(vault, key, "downloading")
}

function setDownloadState(
  vault: VaultContext,
  key: MessageKey,
  state: "paused" | "downloading",
): Promise<void> {
  return runChatTransaction(vault, async ({ queries, changedContactIds }) => {
    const blobId = (await findStoredMessage(queries, key))?.attachment?.blobId
    if (!blobId) return
    await queries.update(attachments).set({ state }).where(eq(attachments.blobId, blobId))
    changedContactIds.add(key.contactId)
  })
}
