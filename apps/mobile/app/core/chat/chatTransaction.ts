import { sql } from "drizzle-orm"

import type { Sodium } from "@/services/sodium"

import { runInBackground } from "../session/backgroundTask"
import type { VaultContext } from "../session/context"
import type { Queries } from "../storage/VaultDatabase"

/** What the steps of one transaction share, and what they leave to be done after its commit. */
export interface ChatTransaction {
  readonly queries: Queries
  readonly sodium: Sodium
  readonly nowMs: number
  readonly sendReadReceipts: boolean
  /** These chats reload on screen, and `ChatClient` looks for new outbox rows and transfers. */
  readonly changedContactIds: Set<string>
  /** Set after deleting text, a key or a file, so that no copy of it stays on disk. */
  hasDeletedContent: boolean
}

export async function runChatTransaction<Result>(
  vault: VaultContext,
  operation: (transaction: ChatTransaction) => Promise<Result>,
): Promise<Result> {
  const { result, transaction } = await vault.database.runTransaction(async (queries) => {
    const transaction = createChatTransaction(vault, queries)
    return { result: await operation(transaction), transaction }
  })

  for (const contactId of transaction.changedContactIds) vault.changes.emit(["messages", contactId])
  if (transaction.changedContactIds.size > 0) vault.changes.emit(["chats"])
  if (transaction.hasDeletedContent) {
    // The commit stands even if this fails: the next unlock deletes released files too.
    const erasure = eraseDeletedContent(vault)
    runInBackground(vault, erasure)
    await Promise.allSettled([erasure])
  }
  return result
}

function createChatTransaction(vault: VaultContext, queries: Queries): ChatTransaction {
  return {
    queries,
    sodium: vault.services.sodium,
    nowMs: vault.services.clock.getCurrentTimeMs(),
    sendReadReceipts: vault.settings.getValue().sendReadReceipts,
    changedContactIds: new Set(),
    hasDeletedContent: false,
  }
}

async function eraseDeletedContent({ files, database }: VaultContext): Promise<void> {
  await files.deleteReleasedFiles()
  // Until a checkpoint, the database file and its log hold earlier versions of the changed pages.
  await database.queries.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`)
}
