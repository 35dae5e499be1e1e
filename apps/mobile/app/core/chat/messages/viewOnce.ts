import { findStoredMessage, removeViewOnceContent, updateMessage } from "./messageRows"
import { encodeDataUri } from "../../crypto/primitives"
import { runInBackground } from "../../session/backgroundTask"
import type { VaultContext } from "../../session/context"
import type { FileReference } from "../../storage/FileStore"
import { computeMissingBytes } from "../../storage/freeSpace"
import { getExtension } from "../../storage/mimeTypes"
import type { TemporaryFile } from "../../storage/temporaryFiles"
import type { Queries } from "../../storage/VaultDatabase"
import { runChatTransaction } from "../chatTransaction"
import { enqueueReceipts } from "../delivery/receipts"
import type { MessageKey } from "../types"

export interface ViewOnceViewing {
  type: "photo" | "video"
  /** A data URI for a photo, and a temporary file for a video. */
  uri: string
  caption: string | null
  /** Aborts when the viewing ends: by `close`, by locking, or by leaving the foreground. */
  signal: AbortSignal
  close: () => Promise<void>
}

export type OpenViewOnceResult =
  { status: "opened"; viewing: ViewOnceViewing } | { status: "unavailable" | "noSpace" }

interface UnopenedItem extends Pick<ViewOnceViewing, "type" | "caption"> {
  sequence: number
  file: FileReference
  mime: string
  sizeBytes: number
}

/**
 * Uses up a received view-once item. Its key and encrypted file are deleted before this resolves,
 * so nothing that happens during the viewing allows another. An earlier failure leaves it unopened.
 */
export async function openViewOnce(
  vault: VaultContext,
  key: MessageKey,
): Promise<OpenViewOnceResult> {
  const { fileSystem } = vault.services
  const item = await findUnopenedItem(vault.database.queries, key)
  if (!item) return { status: "unavailable" }
  if (item.type === "video" && (await computeMissingBytes(fileSystem, item.sizeBytes)) > 0) {
    return { status: "noSpace" }
  }

  const plaintext = await decryptItem(vault, item)
  let isOpened = false
  try {
    isOpened = !isInBackground(vault) && (await markOpened(vault, key)) && !vault.signal.aborted
  } finally {
    if (!isOpened) await plaintext.deleteFile()
  }
  if (!isOpened) return { status: "unavailable" }
  return { status: "opened", viewing: startViewing(vault, item, plaintext) }
}

async function findUnopenedItem(queries: Queries, key: MessageKey): Promise<UnopenedItem | null> {
  const { message, attachment } = (await findStoredMessage(queries, key)) ?? {}
  if (!message?.viewOnce || message.direction !== "in") return null
  if (attachment?.state !== "stored" || !attachment.fileId || !attachment.fileKey) return null
  return {
    type: message.type === "video" ? "video" : "photo",
    caption: message.body,
    sequence: message.sequence,
    file: { fileId: attachment.fileId, key: attachment.fileKey },
    mime: attachment.mime,
    sizeBytes: attachment.sizeBytes,
  }
}

/** A photo's plaintext never reaches the disk. The video player needs a file. */
async function decryptItem(
  { files, services }: VaultContext,
  { type, file, mime }: UnopenedItem,
): Promise<TemporaryFile> {
  if (type === "video") return files.decryptToTemporaryFile(file, `video${getExtension(mime)}`)
  const uri = encodeDataUri(services.sodium, await files.decryptBytes(file), mime)
  return { uri, deleteFile: () => Promise.resolve() }
}

/** Returns false when a second tap or the sender's delete has used up the item meanwhile. */
function markOpened(vault: VaultContext, key: MessageKey): Promise<boolean> {
  return runChatTransaction(vault, async (transaction) => {
    const item = await findUnopenedItem(transaction.queries, key)
    if (!item) return false
    await removeViewOnceContent(transaction.queries, item.sequence)
    await updateMessage(transaction, key, { viewedAt: transaction.nowMs, isUnread: false })
    await enqueueReceipts(transaction, key.contactId, { type: "viewed", ids: [key.id] })
    transaction.hasDeletedContent = true
    return true
  })
}

function startViewing(
  vault: VaultContext,
  { type, caption }: UnopenedItem,
  plaintext: TemporaryFile,
): ViewOnceViewing {
  const controller = new AbortController()
  const unsubscribe = vault.services.appLifecycle.subscribe(closeIfHidden)
  vault.signal.addEventListener("abort", closeIfHidden)

  function closeIfHidden(): void {
    if (vault.signal.aborted || isInBackground(vault)) runInBackground(vault, closeViewing())
  }

  async function closeViewing(): Promise<void> {
    unsubscribe()
    vault.signal.removeEventListener("abort", closeIfHidden)
    controller.abort()
    await plaintext.deleteFile()
  }

  closeIfHidden()
  return { type, caption, uri: plaintext.uri, signal: controller.signal, close: closeViewing }
}

function isInBackground({ services }: VaultContext): boolean {
  return services.appLifecycle.getState() === "background"
}
