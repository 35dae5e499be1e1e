import type { FileSystem } from "@/services/fileSystem"
import type { Services } from "@/services/services"

import { sanitizeFileName } from "./fileName"
import { joinUri } from "./paths"
import { generateId } from "../crypto/primitives"

export interface TemporaryFile {
  uri: string
  deleteFile: () => Promise<void>
}

/** Reserves a unique location whose last segment is `fileName`. The caller writes the file. */
export async function createTemporaryFile(
  { fileSystem, sodium }: Pick<Services, "fileSystem" | "sodium">,
  fileName: string,
): Promise<TemporaryFile> {
  const directory = joinUri(fileSystem.cacheDirectory, generateId(sodium))
  await fileSystem.createDirectory(directory)
  return {
    uri: joinUri(directory, sanitizeFileName(fileName)),
    deleteFile: () => fileSystem.deleteEntry(directory),
  }
}

/**
 * Holds files that were handed to the share sheet. Another app may still be reading them when the
 * vault locks, so they are deleted at the next foreground or launch instead.
 */
export function getSharedDirectory(fileSystem: FileSystem): string {
  return joinUri(fileSystem.cacheDirectory, "shared")
}

/** Deletes all temporary files outside the shared directory, the libraries' own included. */
export async function clearTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  const uris: string[] = []
  for (const directory of fileSystem.temporaryDirectories) {
    const names = await fileSystem.listDirectory(directory)
    uris.push(...names.map((name) => joinUri(directory, name)))
  }
  // The system keeps a few entries here that the app may not delete; they must not stop the rest.
  await Promise.allSettled(
    uris
      .filter((uri) => uri !== getSharedDirectory(fileSystem))
      .map((uri) => fileSystem.deleteEntry(uri)),
  )
}
