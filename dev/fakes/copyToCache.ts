import { writeFileChunks } from "@/core/storage/fileChunks"
import { getMimeType } from "@/core/storage/mimeTypes"
import { createTemporaryFile } from "@/core/storage/temporaryFiles"
import type { PickedFile } from "@/services/documentPicker"

import type { ExternalFile, FakeSystem } from "./FakeSystem"

/** Leaves a plaintext copy in the app's cache, as the real pickers do. */
export async function copyToCache(
  { params }: FakeSystem,
  { fileName, bytes }: ExternalFile,
): Promise<PickedFile> {
  const { uri } = await createTemporaryFile(params, fileName)
  await writeFileChunks(params.fileSystem, uri, [bytes])
  return { uri, fileName, mime: getMimeType(fileName), sizeBytes: bytes.length }
}
