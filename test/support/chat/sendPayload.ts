import { runChatTransaction } from "@/core/chat/chatTransaction"
import { outbox } from "@/core/chat/tables"
import { generateId } from "@/core/crypto/primitives"

import type { ChatDevice } from "./ChatDevice"

/** Sends any JSON inside a valid ratchet message, as a peer with a modified app could. */
export function sendPayload({ vault, contactId }: ChatDevice, payload: unknown): Promise<void> {
  return runChatTransaction(vault, async ({ queries, sodium, nowMs, changedContactIds }) => {
    await queries.insert(outbox).values({
      contactId,
      // A row of this type awaits no receipt.
      type: "delivered",
      state: "queued",
      payload: JSON.stringify(payload),
      msgId: generateId(sodium),
      queuedAt: nowMs,
    })
    changedContactIds.add(contactId)
  })
}
