import type { FileSystem } from "@/services/fileSystem"

import { MEBIBYTE } from "../units"

/** Android's figure includes space that is reserved for the system, and the database needs room. */
const FREE_SPACE_MARGIN_BYTES = 200 * MEBIBYTE

/** Returns how many more bytes must be freed before `requiredBytes` can be written; 0 if none. */
export async function computeMissingBytes(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<number> {
  const availableBytes = await fileSystem.getAvailableBytes()
  return Math.max(0, requiredBytes + FREE_SPACE_MARGIN_BYTES - availableBytes)
}
