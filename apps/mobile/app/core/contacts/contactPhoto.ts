import type { HiddenContact } from "./tables"
import type { VaultContext } from "../session/context"
import type { StoredFile } from "../storage/fileRecords"
import { isFileIntact } from "../storage/isFileIntact"
import type { TemporaryFile } from "../storage/temporaryFiles"

const THUMBNAIL_EDGE = 384

export interface StoredPhoto {
  original: StoredFile
  /** Null when the phone cannot decode the original, which is kept regardless. */
  thumbnail: StoredFile | null
}

/** The returned files are pending. */
export async function encryptPhoto(vault: VaultContext, bytes: Uint8Array): Promise<StoredPhoto> {
  const original = await vault.files.encryptBytes(bytes)
  const plaintext = await decryptPhoto(vault, original.fileId)
  try {
    return { original, thumbnail: await encryptThumbnail(vault, plaintext.uri) }
  } finally {
    await plaintext.deleteFile()
  }
}

export function decryptPhoto({ files }: VaultContext, fileId: string): Promise<TemporaryFile> {
  return files.decryptToTemporaryFile({ fileId }, "photo.jpg")
}

/** Returns null when the contact has no photo, or its file is damaged. */
export async function findIntactPhotoId(
  vault: VaultContext,
  { photoFileId: fileId }: HiddenContact,
): Promise<string | null> {
  return fileId !== null && (await isFileIntact(vault, { fileId })) ? fileId : null
}

async function encryptThumbnail(
  { files, services }: VaultContext,
  uri: string,
): Promise<StoredFile | null> {
  const image = await services.mediaProcessor.renderPhoto(uri, THUMBNAIL_EDGE).catch(() => null)
  if (!image) return null
  try {
    return await files.encryptFile(image.uri)
  } finally {
    await services.fileSystem.deleteEntry(image.uri)
  }
}
