import { eq } from "drizzle-orm"

import { failOutboxRows } from "./outboxRows"
import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { disconnectContact } from "../contacts/contactRows"
import type { RelayRefusalError } from "../relay/relayErrors"
import { outbox, type OutboxRow } from "../tables"

/** Records that the relay will never take this row's envelope or blob. */
export function recordRefusal(
  vault: VaultContext,
  row: Pick<OutboxRow, "contactId" | "msgId">,
  { code }: RelayRefusalError,
): Promise<void> {
  return runChatTransaction(vault, (transaction) =>
    code === "notPaired"
      ? disconnectContact(transaction, row.contactId)
      : failOutboxRows(transaction, eq(outbox.msgId, row.msgId)),
  )
}
