import type { VaultContext } from "../session/context"
import type { Queries } from "../storage/VaultDatabase"

/** Runs `operation` in one transaction, then reloads the screens that show albums or items. */
export async function commitMediaChange(
  vault: VaultContext,
  operation: (transaction: Queries) => Promise<unknown>,
): Promise<void> {
  await vault.database.runTransaction(operation)
  vault.changes.emit(["albums"])
  vault.changes.emit(["items"])
}
