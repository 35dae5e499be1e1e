import { and, eq, isNull } from "drizzle-orm"

import { parseAlbumName } from "./albumName"
import { commitMediaChange } from "./commitMediaChange"
import { albums, items, type SortOrder } from "./tables"
import { generateId } from "../crypto/primitives"
import type { VaultContext } from "../session/context"
import type { Queries } from "../storage/VaultDatabase"

/** Returns the new album's id. Throws unless `parseAlbumName` accepts `name`. */
export async function createAlbum(vault: VaultContext, name: string): Promise<string> {
  const { clock, sodium } = vault.services
  const album = {
    id: generateId(sodium),
    name: requireAlbumName(name),
    createdAt: clock.getCurrentTimeMs(),
  }
  await vault.database.queries.insert(albums).values(album)
  vault.changes.emit(["albums"])
  return album.id
}

/** Throws unless `parseAlbumName` accepts `name`. */
export async function renameAlbum(
  vault: VaultContext,
  albumId: string,
  name: string,
): Promise<void> {
  await updateAlbum(vault, albumId, { name: requireAlbumName(name) })
}

export function setAlbumCover(
  vault: VaultContext,
  albumId: string,
  coverItemId: string,
): Promise<void> {
  return updateAlbum(vault, albumId, { coverItemId })
}

export function setAlbumSortOrder(
  vault: VaultContext,
  albumId: string,
  sortOrder: SortOrder,
): Promise<void> {
  return updateAlbum(vault, albumId, { sortOrder })
}

/** Moves the album's items to the trash. Restoring any of them brings the album back. */
export function deleteAlbum(vault: VaultContext, albumId: string): Promise<void> {
  return commitMediaChange(vault, async (transaction) => {
    await transaction
      .update(items)
      .set({ deletedAt: vault.services.clock.getCurrentTimeMs() })
      .where(and(eq(items.albumId, albumId), isNull(items.deletedAt)))
    await transaction.update(albums).set({ isDeleted: true }).where(eq(albums.id, albumId))
    await purgeDeletedAlbums(transaction)
  })
}

/** Removes the rows of deleted albums that no trashed item needs any more. */
export async function purgeDeletedAlbums(transaction: Queries): Promise<void> {
  await transaction
    .delete(albums)
    .where(and(eq(albums.isDeleted, true), eq(albums.trashedCount, 0)))
}

async function updateAlbum(
  vault: VaultContext,
  albumId: string,
  changes: Partial<typeof albums.$inferInsert>,
): Promise<void> {
  await vault.database.queries.update(albums).set(changes).where(eq(albums.id, albumId))
  vault.changes.emit(["albums"])
}

function requireAlbumName(text: string): string {
  const result = parseAlbumName(text)
  if (result.status !== "valid") throw new RangeError(`Invalid name: status=${result.status}`)
  return result.name
}
