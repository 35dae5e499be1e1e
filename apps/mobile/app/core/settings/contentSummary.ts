import { chatContacts } from "../chat/tables"
import { hiddenContacts } from "../contacts/tables"
import type { VaultContext } from "../session/context"
import { items } from "../vault/tables"

export interface ContentSummary {
  /** Includes the trash. */
  itemCount: number
  contactCount: number
  chatCount: number
}

/** Counts what erasing or replacing the vault would lose. */
export async function getContentSummary({ database }: VaultContext): Promise<ContentSummary> {
  const { queries } = database
  return {
    itemCount: await queries.$count(items),
    contactCount: await queries.$count(hiddenContacts),
    chatCount: await queries.$count(chatContacts),
  }
}
