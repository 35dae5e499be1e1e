import { joinUri } from "./paths"
import { getSharedDirectory, type TemporaryFile } from "./temporaryFiles"
import { throwIfAborted } from "../async/abort"
import { generateId } from "../crypto/primitives"
import type { VaultContext } from "../session/context"

/**
 * Opens the share sheet for a finished file, and takes over its deletion. The file moves to the
 * shared directory under the same name, so a lock does not delete it while a recipient reads it.
 */
export async function shareTemporaryFile(
  { services, autoLock, signal }: VaultContext,
  file: TemporaryFile,
  mime: string,
): Promise<void> {
  const { fileSystem, sharing, sodium } = services
  const directory = joinUri(getSharedDirectory(fileSystem), generateId(sodium))
  const sharedUri = directory + file.uri.slice(file.uri.lastIndexOf("/"))
  try {
    await fileSystem.createDirectory(directory)
    await fileSystem.moveFile(file.uri, sharedUri)
    throwIfAborted(signal)
    await autoLock.runWithSystemUi(() => sharing.shareFile(sharedUri, mime))
  } catch (error) {
    await fileSystem.deleteEntry(directory)
    throw error
  } finally {
    await file.deleteFile()
  }
}
