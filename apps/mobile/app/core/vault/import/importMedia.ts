import type { FileSystem } from "@/services/fileSystem"

import { deferSelection } from "./deferredSelection"
import { importCandidate, type StoredCandidate } from "./importCandidate"
import { type ImportCandidate, inspectSource, type RejectedSource } from "./inspectSource"
import { deleteTemporaryCopies, isDocumentUri, type MediaSource } from "./mediaSource"
import { isAbortError, throwIfAborted } from "../../async/abort"
import { iterateInTimeSlices, type JobOptions } from "../../async/job"
import type { VaultContext } from "../../session/context"
import { readFileChunks } from "../../storage/fileChunks"
import { computeMissingBytes } from "../../storage/freeSpace"
import { KIBIBYTE } from "../../units"
import { type FileJobOptions, runFileJob } from "../fileJob"

const THUMBNAIL_ALLOWANCE_BYTES = 100 * KIBIBYTE

interface FailedSource {
  status: "unreadable" | "noSpace" | "writeFailed"
  fileName: string
}

export type SourceResult = StoredCandidate | RejectedSource | FailedSource

export type ImportResult =
  /** After a cancel, the sources that were not reached have no result. */
  | { status: "finished"; results: SourceResult[] }
  /** Nothing was written. */
  | { status: "noSpace"; missingBytes: number }

/**
 * Encrypts `sources` into an album, one commit per item, so a failure costs only its own item.
 * Deletes the sources' temporary copies in every case, and never a gallery original.
 */
export async function importMedia(
  vault: VaultContext,
  albumId: string,
  sources: MediaSource[],
  options: FileJobOptions = {},
): Promise<ImportResult> {
  const { fileSystem } = vault.services
  const remainingSources = new Set(sources)
  try {
    const candidates: ImportCandidate[] = []
    const rejections: RejectedSource[] = []
    for await (const source of iterateInTimeSlices(sources, vault.signal)) {
      if (options.signal?.aborted) return { status: "finished", results: [] }
      const inspection = await inspectSource(vault.services, source)
      if (inspection.status === "accepted") candidates.push(inspection)
      else rejections.push(inspection)
    }

    const missingBytes = await computeMissingBytes(fileSystem, computeRequiredBytes(candidates))
    if (candidates.length > 0 && missingBytes > 0) return { status: "noSpace", missingBytes }

    const results = await runFileJob(vault, candidates, options, async (candidate, fileOptions) => {
      const result = await attemptImport(vault, albumId, candidate, fileOptions)
      remainingSources.delete(candidate.source)
      await deleteTemporaryCopies(fileSystem, [candidate.source])
      return result
    })
    return { status: "finished", results: [...results, ...rejections] }
  } catch (error) {
    if (vault.signal.aborted) {
      deferSelection(vault, { stage: "importing", albumId, sources: [...remainingSources] })
    }
    throw error
  } finally {
    await deleteTemporaryCopies(fileSystem, [...remainingSources])
  }
}

/** Every encrypted file, plus the largest document, which is copied before it is read. */
function computeRequiredBytes(candidates: ImportCandidate[]): number {
  let storedBytes = 0
  let copyBytes = 0
  for (const { uri, sizeBytes } of candidates) {
    storedBytes += sizeBytes + THUMBNAIL_ALLOWANCE_BYTES
    if (isDocumentUri(uri)) copyBytes = Math.max(copyBytes, sizeBytes)
  }
  return storedBytes + copyBytes
}

async function attemptImport(
  vault: VaultContext,
  albumId: string,
  candidate: ImportCandidate,
  options: JobOptions<number>,
): Promise<SourceResult> {
  const { fileSystem } = vault.services
  try {
    return await importCandidate(vault, albumId, candidate, options)
  } catch (error) {
    throwIfAborted(vault.signal)
    if (isAbortError(error)) throw error
    const status = await diagnoseFailure(fileSystem, candidate, options.signal)
    if (status === "writeFailed") vault.services.crashReporter.reportError(error)
    return { status, fileName: candidate.fileName }
  }
}

/** Native errors do not say which of the two files failed, so this probes both. */
async function diagnoseFailure(
  fileSystem: FileSystem,
  { uri, sizeBytes }: ImportCandidate,
  signal: AbortSignal | undefined,
): Promise<FailedSource["status"]> {
  if ((await computeMissingBytes(fileSystem, sizeBytes)) > 0) return "noSpace"
  try {
    let byteCount = 0
    for await (const chunk of iterateInTimeSlices(readFileChunks(fileSystem, uri), signal)) {
      byteCount += chunk.length
    }
    return byteCount === sizeBytes ? "writeFailed" : "unreadable"
  } catch (error) {
    if (isAbortError(error)) throw error
    return "unreadable"
  }
}
