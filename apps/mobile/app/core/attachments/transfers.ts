import { deleteForEveryone, deleteForMe } from "../chat/messages/changeMessage"
import type { MessageKey, MessagePreview } from "../chat/types"
import type { VaultContext } from "../session/context"

export type TransferState =
  "uploading" | "uploadFailed" | "downloading" | "paused" | "noSpace" | "downloadFailed"

/** Returns null when the message's file is neither on its way nor waiting for a retry. */
export function getTransferState({
  direction,
  state,
  attachment,
}: Pick<MessagePreview, "direction" | "state" | "attachment">): TransferState | null {
  if (!attachment || attachment.state === "removed") return null
  if (direction === "out") {
    if (state === "queued") return "uploading"
    return state === "failed" ? "uploadFailed" : null
  }
  if (attachment.state === "stored") return null
  return attachment.state === "failed" ? "downloadFailed" : attachment.state
}

/** Withdraws an outgoing message, from the peer too if its upload has finished meanwhile. */
export async function cancelUpload(vault: VaultContext, key: MessageKey): Promise<void> {
  const { status } = await deleteForEveryone(vault, key)
  if (status === "notAllowed") await deleteForMe(vault, key)
}
