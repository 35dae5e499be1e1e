import type { PickedFile } from "@/services/documentPicker"
import type { Services } from "@/services/services"

import { isDocumentUri } from "./mediaSource"
import { createTemporaryFile, type TemporaryFile } from "../../storage/temporaryFiles"

/**
 * Returns a picked file as a temporary one, which the caller deletes. A `content://` document is
 * copied, because garbage collection can close a handle on it during a long read.
 */
export async function ensureLocalCopy(
  services: Services,
  { uri, fileName }: Pick<PickedFile, "uri" | "fileName">,
): Promise<TemporaryFile> {
  const { fileSystem } = services
  if (!isDocumentUri(uri)) return { uri, deleteFile: () => fileSystem.deleteEntry(uri) }

  const copy = await createTemporaryFile(services, fileName)
  try {
    await fileSystem.copyFile(uri, copy.uri)
    return copy
  } catch (error) {
    await copy.deleteFile()
    throw error
  }
}
