import { and, count, eq, sql } from "drizzle-orm"

import { attachments, chatContacts, messages } from "../chat/tables"
import { hiddenContacts } from "../contacts/tables"
import type { VaultContext } from "../session/context"
import { files } from "../storage/tables"
import { type Album, listAlbums } from "../vault/albumQueries"

/** Estimates, whose error the free-space margin absorbs. */
const ZIP_HEADER_BYTES = 200
const MESSAGE_PREFIX_BYTES = 40
const FOLDED_BASE64_RATIO = 1.4

interface ContentTotals {
  count: number
  sizeBytes: number
}

/** What the vault can export. */
export interface ExportInventory {
  /** Only those that have items. */
  albums: Album[]
  contacts: ContentTotals
  chats: ContentTotals
}

export interface ExportSelection {
  albumIds: string[]
  hasContacts: boolean
  hasChats: boolean
}

export async function getExportInventory(vault: VaultContext): Promise<ExportInventory> {
  return {
    albums: (await listAlbums(vault)).filter(({ itemCount }) => itemCount > 0),
    contacts: await getContactTotals(vault),
    chats: await getChatTotals(vault),
  }
}

export function listSelectedAlbums(
  { albums }: ExportInventory,
  { albumIds }: ExportSelection,
): Album[] {
  return albums.filter(({ id }) => albumIds.includes(id))
}

export function estimateArchiveBytes(
  inventory: ExportInventory,
  selection: ExportSelection,
): number {
  const sizes = [
    ...listSelectedAlbums(inventory, selection).map(
      ({ sizeBytes, itemCount }) => sizeBytes + itemCount * ZIP_HEADER_BYTES,
    ),
    selection.hasContacts ? inventory.contacts.sizeBytes : 0,
    selection.hasChats ? inventory.chats.sizeBytes : 0,
  ]
  return Math.ceil(sizes.reduce((total, sizeBytes) => total + sizeBytes, ZIP_HEADER_BYTES))
}

async function getContactTotals({ database }: VaultContext): Promise<ContentTotals> {
  const [totals = { count: 0, sizeBytes: 0 }] = await database.queries
    .select({
      count: count(),
      sizeBytes: sql<number>`total(length(${hiddenContacts.fields}))
        + total(${files.sizeBytes}) * ${FOLDED_BASE64_RATIO}`,
    })
    .from(hiddenContacts)
    .leftJoin(files, eq(files.id, hiddenContacts.photoFileId))
  return totals
}

async function getChatTotals({ database: { queries } }: VaultContext): Promise<ContentTotals> {
  const isExportable = and(eq(attachments.state, "stored"), eq(messages.viewOnce, false))
  const [totals] = await queries
    .select({
      sizeBytes: sql<number>`count(*) * ${MESSAGE_PREFIX_BYTES}
        + total(length(${messages.body})) + total(${attachments.sizeBytes})`,
    })
    .from(messages)
    .leftJoin(attachments, and(eq(attachments.messageSequence, messages.sequence), isExportable))
  return { count: await queries.$count(chatContacts), sizeBytes: totals?.sizeBytes ?? 0 }
}
