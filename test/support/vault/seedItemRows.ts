import { generateId } from "@/core/crypto/primitives"
import type { VaultContext } from "@/core/session/context"
import { splitIntoBatches } from "@/core/storage/batches"
import { retainFiles } from "@/core/storage/fileRecords"
import { KIBIBYTE, MINUTE_MS } from "@/core/units"
import { createAlbum } from "@/core/vault/albumCommands"
import { commitMediaChange } from "@/core/vault/commitMediaChange"
import { items } from "@/core/vault/tables"

/** Quickly fills a new album with rows that all refer to one encrypted file. Returns its id. */
export async function seedItemRows(
  vault: VaultContext,
  itemCount: number,
  sizeBytes = KIBIBYTE,
): Promise<string> {
  const { clock, sodium } = vault.services
  const albumId = await createAlbum(vault, `${itemCount} photos`)
  const file = await vault.files.encryptBytes(new Uint8Array(sizeBytes))
  const nowMs = clock.getCurrentTimeMs()
  const rows = Array.from({ length: itemCount }, (_, index) => ({
    ...file,
    id: generateId(sodium),
    albumId,
    kind: "photo" as const,
    fileName: `IMG_${index}.jpg`,
    mime: "image/jpeg",
    thumbnailFileId: file.fileId,
    takenAt: nowMs - index * MINUTE_MS,
    addedAt: nowMs,
  }))
  await commitMediaChange(vault, async (transaction) => {
    for (const batch of splitIntoBatches(rows)) await transaction.insert(items).values(batch)
    await retainFiles(transaction, [file])
  })
  return albumId
}
