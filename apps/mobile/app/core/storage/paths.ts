import type { FileSystem } from "@/services/fileSystem"

export const DATABASE_FILE_NAME = "vault.db"

/** Appends `name` to `directory` as one percent-encoded path segment. */
export function joinUri(directory: string, name: string): string {
  if (/^\.{0,2}$|\//.test(name)) throw new RangeError("name must be a single path segment")
  return `${directory}/${encodeURIComponent(name)}`
}

export function getVaultDirectory(fileSystem: FileSystem, vaultId: string): string {
  return joinUri(fileSystem.storageDirectory, vaultId)
}

export function getFilesDirectory(fileSystem: FileSystem, vaultId: string): string {
  return joinUri(getVaultDirectory(fileSystem, vaultId), "files")
}
