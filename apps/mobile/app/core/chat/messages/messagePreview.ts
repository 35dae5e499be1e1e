import type { StoredMessage } from "./messageRows"
import { encodeDataUri } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import type { Attachment, MessagePreview } from "../types"

/** The only path from rows to screens, and so the one place that withholds what they may not show. */
export function createMessagePreview(vault: VaultContext, stored: StoredMessage): MessagePreview {
  const { message } = stored
  const hidesReceipts = message.direction === "out" && !vault.settings.getValue().sendReadReceipts
  return {
    contactId: message.contactId,
    id: message.id,
    sequence: message.sequence,
    direction: message.direction,
    type: message.type,
    body: message.viewOnce ? null : message.body,
    systemEvent: message.systemEvent,
    attachment: createAttachment(vault, stored),
    viewOnce: message.viewOnce,
    viewedAt: hidesReceipts ? null : message.viewedAt,
    editedAt: message.editedAt,
    deletedForAll: message.deletedForAll,
    state: hidesReceipts && message.state === "read" ? "delivered" : message.state,
    sentAt: message.sentAt,
  }
}

function createAttachment(
  { services }: VaultContext,
  { message, attachment }: StoredMessage,
): Attachment | null {
  if (!attachment) return null
  const { state, fileId, fileKey, thumbnail } = attachment
  const isReadable = state === "stored" && !message.viewOnce
  return {
    state,
    mime: attachment.mime,
    sizeBytes: attachment.sizeBytes,
    width: attachment.width,
    height: attachment.height,
    durationSec: attachment.durationSec,
    waveform: attachment.waveform,
    thumbnailUri: thumbnail && encodeDataUri(services.sodium, thumbnail, "image/jpeg"),
    file: isReadable && fileId && fileKey ? { fileId, key: fileKey } : null,
  }
}
