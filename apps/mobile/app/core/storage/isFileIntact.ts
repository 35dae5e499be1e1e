import type { FileReference } from "./FileStore"
import { CorruptStreamError } from "../crypto/encryptedStream"
import type { VaultContext } from "../session/context"

/** Reads the whole encrypted file. Returns false when it is missing or does not authenticate. */
export async function isFileIntact(
  { files, services }: VaultContext,
  file: FileReference,
  signal?: AbortSignal,
): Promise<boolean> {
  if ((await services.fileSystem.getFileSize(files.getFileUri(file.fileId))) === null) return false
  try {
    for await (const chunk of files.decryptChunks(file, { signal })) void chunk
    return true
  } catch (error) {
    if (error instanceof CorruptStreamError) return false
    throw error
  }
}
