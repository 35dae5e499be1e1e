import { and, eq, sql } from "drizzle-orm"

import { parseSearchTerms } from "./contactIndex"
import { type HiddenContact, hiddenContacts } from "./tables"
import type { VaultContext } from "../session/context"

const PAGE_SIZE = 60

/** The sort key of a page's last contact. */
export type ContactCursor = Pick<HiddenContact, "sortKey" | "id">

interface ContactPage {
  contacts: HiddenContact[]
  nextCursor: ContactCursor | null
}

export async function countContacts({ database }: VaultContext): Promise<number> {
  return database.queries.$count(hiddenContacts)
}

/** Alphabetical. Without a query, a page is one index seek, however deep it lies. */
export async function listContacts(
  { database }: VaultContext,
  query = "",
  cursor: ContactCursor | null = null,
): Promise<ContactPage> {
  const { id, searchText, sortKey } = hiddenContacts
  const termMatches = parseSearchTerms(query).map((term) => sql`instr(${searchText}, ${term})`)
  const isAfterCursor = cursor
    ? sql`(${sortKey}, ${id}) > (${cursor.sortKey}, ${cursor.id})`
    : undefined
  const contacts = await database.queries
    .select()
    .from(hiddenContacts)
    .where(and(isAfterCursor, ...termMatches))
    .orderBy(sortKey, id)
    .limit(PAGE_SIZE)
  const lastRow = contacts[PAGE_SIZE - 1]
  return { contacts, nextCursor: lastRow ? { sortKey: lastRow.sortKey, id: lastRow.id } : null }
}

/** Yields every contact, holding one page in memory. */
export async function* iterateContacts(vault: VaultContext): AsyncGenerator<HiddenContact> {
  let cursor: ContactCursor | null = null
  do {
    const page: ContactPage = await listContacts(vault, "", cursor)
    yield* page.contacts
    cursor = page.nextCursor
  } while (cursor)
}

export async function findContact(
  { database }: VaultContext,
  contactId: string,
): Promise<HiddenContact | null> {
  const [contact] = await database.queries
    .select()
    .from(hiddenContacts)
    .where(eq(hiddenContacts.id, contactId))
  return contact ?? null
}

export async function getContact(vault: VaultContext, contactId: string): Promise<HiddenContact> {
  const contact = await findContact(vault, contactId)
  if (!contact) throw new Error(`No hidden contact with contactId=${contactId}`)
  return contact
}
