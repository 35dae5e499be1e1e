import { MAX_MEDIA_PLAINTEXT_BYTES } from "@alcove/protocol"

import type { FileSystem } from "@/services/fileSystem"
import type { ImageSize } from "@/services/mediaProcessor"
import type { Services } from "@/services/services"

import type { DraftSource } from "./draftSources"
import { estimateCompressedBytes } from "./prepareVideo"
import { renderThumbnail } from "./renderThumbnail"
import { GIF_SIGNATURE, hasGifSignature, stripGifMetadata } from "./stripGifMetadata"
import { throwUnreadableMedia, UnreadableMediaError } from "./UnreadableMediaError"
import { throwIfAborted } from "../async/abort"
import type { JobOptions } from "../async/job"
import { collectBytes } from "../crypto/byteStream"
import { encodeDataUri } from "../crypto/primitives"
import type { VaultContext } from "../session/context"
import { readFileChunks, writeFileChunks } from "../storage/fileChunks"
import { computeMissingBytes } from "../storage/freeSpace"
import { createTemporaryFile, type TemporaryFile } from "../storage/temporaryFiles"
import { MAX_DISPLAYED_BYTES } from "../vault/import/renditions"

const PHOTO_EDGE_PIXELS = 2048

/** A chosen file that waits in the send preview. A video is compressed only when it is sent. */
export interface AttachmentDraft extends ImageSize, TemporaryFile {
  type: "photo" | "video" | "gif"
  mime: string
  durationSec: number | null
  thumbnail: Uint8Array
  thumbnailUri: string
}

export type DraftRefusal =
  { status: "unreadable" | "tooLarge" } | { status: "noSpace"; missingBytes: number }

export interface DraftBatch {
  drafts: AttachmentDraft[]
  refusals: DraftRefusal[]
}

type DraftContent = Omit<AttachmentDraft, "thumbnail" | "thumbnailUri" | keyof ImageSize>

/** Takes over `sources`: once it settles, only the files of the returned drafts remain. */
export async function createDrafts(
  vault: VaultContext,
  sources: DraftSource[],
  { signal, onProgress }: JobOptions<number> = {},
): Promise<DraftBatch> {
  const batch: DraftBatch = { drafts: [], refusals: [] }
  try {
    for (const [index, source] of sources.entries()) {
      const result = await createDraft(vault.services, source).catch(refuseUnreadableMedia)
      if ("status" in result) batch.refusals.push(result)
      else batch.drafts.push(result)
      if (!batch.drafts.some(({ uri }) => uri === source.uri)) await source.deleteFile()

      throwIfAborted(signal)
      throwIfAborted(vault.signal)
      onProgress?.((index + 1) / sources.length)
    }
    return batch
  } catch (error) {
    await deleteFiles([...sources, ...batch.drafts])
    throw error
  }
}

/** Returns a photo or GIF draft as a data URI, or its thumbnail if it is too large for memory. */
export async function readDraftImage(
  { fileSystem, sodium }: Services,
  { uri, mime, thumbnailUri }: AttachmentDraft,
): Promise<string> {
  const sizeBytes = await fileSystem.getFileSize(uri)
  if (!sizeBytes || sizeBytes > MAX_DISPLAYED_BYTES) return thumbnailUri
  return encodeDataUri(sodium, await collectBytes(readFileChunks(fileSystem, uri)), mime)
}

export async function deleteFiles(files: TemporaryFile[]): Promise<void> {
  for (const file of files) await file.deleteFile()
}

/** A rejection handler that rethrows every other error. */
export function refuseUnreadableMedia(error: unknown): DraftRefusal {
  if (error instanceof UnreadableMediaError) return { status: "unreadable" }
  throw error
}

async function createDraft(
  services: Services,
  source: DraftSource,
): Promise<AttachmentDraft | DraftRefusal> {
  const missingBytes = await computeMissingBytes(services.fileSystem, 0)
  if (missingBytes > 0) return { status: "noSpace", missingBytes }
  const content = await createContent(services, source)
  if ("status" in content) return content
  try {
    const { bytes, sourceSize } = await renderThumbnail(services, { ...source, uri: content.uri })
    const thumbnailUri = encodeDataUri(services.sodium, bytes, "image/jpeg")
    return { ...content, ...sourceSize, thumbnail: bytes, thumbnailUri }
  } catch (error) {
    await content.deleteFile()
    throw error
  }
}

/** The content decides between GIF and photo, since files from the web are often misnamed. */
async function createContent(
  services: Services,
  source: DraftSource,
): Promise<DraftContent | DraftRefusal> {
  const sizeBytes = await services.fileSystem.getFileSize(source.uri)
  if (!sizeBytes) return { status: "unreadable" }
  if (source.isVideo) return inspectVideo(services, source, sizeBytes)
  if (!(await isGifFile(services.fileSystem, source.uri))) return encodePhoto(services, source)
  return sizeBytes > MAX_MEDIA_PLAINTEXT_BYTES ? { status: "tooLarge" } : copyGif(services, source)
}

async function inspectVideo(
  { mediaProcessor }: Services,
  { uri, deleteFile }: DraftSource,
  sizeBytes: number,
): Promise<DraftContent | DraftRefusal> {
  const durationSec = await mediaProcessor.getVideoDurationSec(uri).catch(throwUnreadableMedia)
  if (estimateCompressedBytes(sizeBytes, durationSec) > MAX_MEDIA_PLAINTEXT_BYTES) {
    return { status: "tooLarge" }
  }
  return { type: "video", mime: "video/mp4", durationSec, uri, deleteFile }
}

/** Encoding the pixels anew leaves the location and all other metadata behind. */
async function encodePhoto(
  { fileSystem, mediaProcessor }: Services,
  source: DraftSource,
): Promise<DraftContent> {
  const { uri } = await mediaProcessor
    .renderPhoto(source.uri, PHOTO_EDGE_PIXELS)
    .catch(throwUnreadableMedia)
  const deleteFile = (): Promise<void> => fileSystem.deleteEntry(uri)
  return { type: "photo", mime: "image/jpeg", durationSec: null, uri, deleteFile }
}

async function copyGif(services: Services, source: DraftSource): Promise<DraftContent> {
  const bytes = await collectBytes(readFileChunks(services.fileSystem, source.uri))
  const file = await createTemporaryFile(services, "animation.gif")
  await writeFileChunks(services.fileSystem, file.uri, stripGifMetadata(bytes))
  return { type: "gif", mime: "image/gif", durationSec: null, ...file }
}

async function isGifFile(fileSystem: FileSystem, uri: string): Promise<boolean> {
  const reader = await fileSystem.openReader(uri)
  try {
    return hasGifSignature(await reader.read(GIF_SIGNATURE.length))
  } finally {
    await reader.close()
  }
}
