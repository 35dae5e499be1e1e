import { chatContacts } from "../chat/tables"
import { countContacts } from "../contacts/contactQueries"
import type { VaultContext } from "../session/context"
import { getMediaTotals } from "../vault/albumQueries"

export interface ContentSummary {
  /** Includes the trash. */
  itemCount: number
  contactCount: number
  chatCount: number
}

/** Counts what erasing or replacing the vault would lose. */
export async function getContentSummary(vault: VaultContext): Promise<ContentSummary> {
  const { itemCount, trashedCount } = await getMediaTotals(vault)
  return {
    itemCount: itemCount + trashedCount,
    contactCount: await countContacts(vault),
    chatCount: await vault.database.queries.$count(chatContacts),
  }
}
