import { EMPTY_FIELDS } from "@/core/contacts/contactFields"
import { buildFieldColumns } from "@/core/contacts/contactIndex"
import { hiddenContacts } from "@/core/contacts/tables"
import { generateId } from "@/core/crypto/primitives"
import type { VaultContext } from "@/core/session/context"
import { splitIntoBatches } from "@/core/storage/batches"
import type { ContactFields } from "@/services/addressBook"

/** Quickly inserts hidden contacts, without the address book. */
export async function seedContactRows(
  { database, services }: VaultContext,
  contacts: Partial<ContactFields>[],
): Promise<void> {
  const rows = contacts.map((fields) => ({
    ...buildFieldColumns({ ...EMPTY_FIELDS, ...fields }),
    id: generateId(services.sodium),
    addedAt: services.clock.getCurrentTimeMs(),
  }))
  await database.runTransaction(async (transaction) => {
    for (const batch of splitIntoBatches(rows))
      await transaction.insert(hiddenContacts).values(batch)
  })
}
