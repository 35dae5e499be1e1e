import type { FileSystem } from "@/services/fileSystem"

import { getFilesDirectory, getVaultDirectory } from "../storage/paths"

/** The texts of SQLITE_NOTADB and SQLITE_CORRUPT. expo-sqlite does not expose the result code. */
const CORRUPTION_PATTERN = /file is not a database|database disk image is malformed/

/** The vault's own key no longer opens its database, so retrying cannot help. */
export class CorruptVaultError extends Error {
  override name = "CorruptVaultError"

  constructor(
    readonly vaultId: string,
    options: ErrorOptions,
  ) {
    super("SQLite reported a corrupt database while the vault was being opened", options)
  }
}

/** drizzle wraps the driver's error, so `cause` is searched too. */
export function isDatabaseCorruption(error: unknown): boolean {
  if (CORRUPTION_PATTERN.test(String(error))) return true
  return error instanceof Error && isDatabaseCorruption(error.cause)
}

/** Empties the vault's directory. Its key slot stays, and with it the PIN and the decoy. */
export async function eraseCorruptVault(
  fileSystem: FileSystem,
  { vaultId }: CorruptVaultError,
): Promise<void> {
  const directory = getVaultDirectory(fileSystem, vaultId)
  // The database goes last, so an interrupted erasure is offered again at the next unlock.
  await fileSystem.deleteEntry(getFilesDirectory(fileSystem, vaultId))
  await fileSystem.deleteEntry(directory)
  await fileSystem.createDirectory(directory)
}
