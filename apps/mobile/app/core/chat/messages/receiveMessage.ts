import { and, eq, isNotNull, type SQL } from "drizzle-orm"

import { eraseMessageContent, insertMessage, matchMessageKey, updateMessage } from "./messageRows"
import { parseJson, serializeJson } from "../../crypto/encoding"
import type { ChatTransaction } from "../chatTransaction"
import { DELETE_WINDOW_MS, EDIT_WINDOW_MS } from "../limits"
import { type ControlPayload, controlSchema, type MessagePayload } from "../protocol/payload"
import { attachments, earlyControls, type MessageRow, messages, messageTombstones } from "../tables"
import type { MessageKey } from "../types"

/** Stores a peer's message once, however often it is sent. `msgId` names its blob, if it has one. */
export async function receiveMessage(
  transaction: ChatTransaction,
  contactId: string,
  payload: MessagePayload,
  msgId: string,
): Promise<void> {
  const key = { contactId, id: payload.id }
  const message = await findMessageRow(transaction, key)
  if (message) return replacePendingBlob(transaction, message, msgId)
  const isEmpty = payload.body === null && payload.attachment === null
  if (isEmpty || (await hasTombstone(transaction, key))) return

  await insertMessage(transaction, contactId, payload, { direction: "in", blobId: msgId })
  for (const control of await takeEarlyControls(transaction, key)) {
    await receiveControl(transaction, contactId, control)
  }
}

/** Applies a peer's edit, delete or reaction. The result is the same in any order of arrival. */
export async function receiveControl(
  transaction: ChatTransaction,
  contactId: string,
  control: ControlPayload,
): Promise<void> {
  const key = { contactId, id: control.messageId }
  const message = await findMessageRow(transaction, key)
  if (!message) return storeEarlyControl(transaction, key, control)
  if (!isControlAllowed(message, control)) return

  const { sentAt } = control
  switch (control.type) {
    case "edit":
      transaction.hasDeletedContent = true
      return updateMessage(transaction, key, { body: control.body, editedAt: sentAt })
    case "react":
      return updateMessage(transaction, key, { peerReaction: control.emoji, peerReactedAt: sentAt })
    case "delete":
      return eraseMessageContent(transaction, message)
  }
}

/** Both times in each window are by the author's clock, so a late delivery changes nothing. */
function isControlAllowed(message: MessageRow, { type, sentAt }: ControlPayload): boolean {
  if (message.deletedForAll || message.type === "system") return false
  if (type === "react") return sentAt > message.peerReactedAt
  if (message.direction !== "in") return false

  const ageMs = sentAt - message.authoredAt
  if (type === "delete") return ageMs <= DELETE_WINDOW_MS
  return message.type === "text" && ageMs <= EDIT_WINDOW_MS && sentAt > (message.editedAt ?? 0)
}

/** A retransmission brings a new blob with the same bytes, so a partial download stays valid. */
async function replacePendingBlob(
  { queries, changedContactIds }: ChatTransaction,
  message: MessageRow,
  blobId: string,
): Promise<void> {
  await queries
    .update(attachments)
    .set({ blobId, state: "downloading" })
    .where(and(eq(attachments.messageSequence, message.sequence), isNotNull(attachments.blobId)))
  changedContactIds.add(message.contactId)
}

async function storeEarlyControl(
  transaction: ChatTransaction,
  key: MessageKey,
  newControl: ControlPayload,
): Promise<void> {
  if (await hasTombstone(transaction, key)) return
  const controls = [...(await takeEarlyControls(transaction, key)), newControl]
  // The message may never arrive, and the text of its edits must not outlive its deletion.
  const deletion = controls.find(({ type }) => type === "delete")
  if (deletion) transaction.hasDeletedContent = true

  await transaction.queries.insert(earlyControls).values(
    (deletion ? [deletion] : selectLatestOfEachType(controls)).map((control) => ({
      contactId: key.contactId,
      messageId: key.id,
      payload: serializeJson(controlSchema, control),
      receivedAt: transaction.nowMs,
    })),
  )
}

function selectLatestOfEachType(controls: ControlPayload[]): ControlPayload[] {
  const oldestFirst = [...controls].sort((first, second) => first.sentAt - second.sentAt)
  return [...new Map(oldestFirst.map((control) => [control.type, control])).values()]
}

async function takeEarlyControls(
  { queries }: ChatTransaction,
  key: MessageKey,
): Promise<ControlPayload[]> {
  const rows = await queries
    .delete(earlyControls)
    .where(matchMessageReference(earlyControls, key))
    .returning({ payload: earlyControls.payload })
  return rows.map(({ payload }) => parseJson(controlSchema, payload))
}

function findMessageRow(
  { queries }: ChatTransaction,
  key: MessageKey,
): Promise<MessageRow | undefined> {
  return queries.select().from(messages).where(matchMessageKey(key)).get()
}

async function hasTombstone({ queries }: ChatTransaction, key: MessageKey): Promise<boolean> {
  const condition = matchMessageReference(messageTombstones, key)
  return (await queries.select().from(messageTombstones).where(condition)).length > 0
}

function matchMessageReference(
  table: typeof earlyControls | typeof messageTombstones,
  { contactId, id }: MessageKey,
): SQL | undefined {
  return and(eq(table.contactId, contactId), eq(table.messageId, id))
}
