import { and, desc, eq, isNull } from "drizzle-orm"

import { encryptCandidate } from "./encryptCandidate"
import type { ImportCandidate } from "./inspectSource"
import { ensureLocalCopy } from "./localCopy"
import { isDocumentUri } from "./mediaSource"
import type { JobOptions } from "../../async/job"
import { generateId } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import { retainFiles } from "../../storage/fileRecords"
import type { Queries } from "../../storage/VaultDatabase"
import { commitMediaChange } from "../commitMediaChange"
import { compareContent } from "../compareContent"
import { items, type VaultItem } from "../tables"

export interface StoredCandidate {
  status: "imported" | "duplicate"
  fileName: string
  itemId: string
}

type OriginalColumns = Pick<
  VaultItem,
  "hasOriginal" | "assetId" | "assetModifiedAt" | "hasExtraContent" | "isPickerCopy"
>

/** Resolves once the vault holds an authenticated, committed copy of the candidate. */
export async function importCandidate(
  vault: VaultContext,
  albumId: string,
  candidate: ImportCandidate,
  options: JobOptions<number>,
): Promise<StoredCandidate> {
  if (!isDocumentUri(candidate.uri)) return importLocalFile(vault, albumId, candidate, options)

  const copy = await ensureLocalCopy(vault.services, candidate)
  try {
    return await importLocalFile(vault, albumId, { ...candidate, uri: copy.uri }, options)
  } finally {
    await Promise.allSettled([copy.deleteFile()])
  }
}

async function importLocalFile(
  vault: VaultContext,
  albumId: string,
  candidate: ImportCandidate,
  options: JobOptions<number>,
): Promise<StoredCandidate> {
  const { kind, fileName, mime } = candidate
  const original = await describeOriginal(vault, candidate)
  const duplicateId = await findDuplicateId(vault, candidate, options)
  if (duplicateId) {
    await commitMediaChange(vault, (transaction) =>
      linkOriginal(transaction, duplicateId, original),
    )
    return { status: "duplicate", fileName, itemId: duplicateId }
  }

  const { storedFiles, columns } = await encryptCandidate(vault, candidate, options)
  const id = generateId(vault.services.sodium)
  const addedAt = vault.services.clock.getCurrentTimeMs()
  const row = { id, albumId, kind, fileName, mime, addedAt, takenAt: candidate.takenAt ?? addedAt }
  try {
    await commitMediaChange(vault, async (transaction) => {
      await transaction.insert(items).values({ ...row, ...columns })
      await retainFiles(transaction, storedFiles)
      await linkOriginal(transaction, id, original)
    })
  } catch (error) {
    await vault.files.discardFiles(storedFiles.map(({ fileId }) => fileId))
    throw error
  }
  return { status: "imported", fileName, itemId: id }
}

async function describeOriginal(
  { services: { gallery } }: VaultContext,
  { source, asset }: ImportCandidate,
): Promise<OriginalColumns> {
  return {
    hasOriginal: source.type !== "file",
    isPickerCopy: source.type === "pickerCopy",
    assetId: asset?.id ?? null,
    assetModifiedAt: asset?.modifiedAt ?? null,
    hasExtraContent: asset !== null && (await gallery.hasExtraContent(asset.id)),
  }
}

/** Finds an item outside the trash that came from the same asset and decrypts to the same bytes. */
async function findDuplicateId(
  vault: VaultContext,
  { asset, uri }: ImportCandidate,
  options: JobOptions<number>,
): Promise<string | null> {
  if (!asset) return null
  const earlierItems = await vault.database.queries
    .select()
    .from(items)
    .where(and(eq(items.assetId, asset.id), isNull(items.deletedAt)))
    .orderBy(desc(items.sequence))
  for (const item of earlierItems) {
    if ((await compareContent(vault, item, uri, options)) === "identical") return item.id
  }
  return null
}

/** An asset counts as the original of only the item that read it last. */
async function linkOriginal(
  transaction: Queries,
  itemId: string,
  original: OriginalColumns,
): Promise<void> {
  const { assetId } = original
  if (assetId !== null) {
    await transaction.update(items).set({ hasOriginal: false }).where(eq(items.assetId, assetId))
  }
  await transaction.update(items).set(original).where(eq(items.id, itemId))
}
