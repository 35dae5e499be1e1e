import type { ChatContact, Message } from "../chat/types"
import type { VaultContext } from "../session/context"
import type { FileReference } from "../storage/FileStore"
import { isFileIntact } from "../storage/isFileIntact"

/** The wording of a chat transcript, in the user's language. */
export interface TranscriptFormat {
  getChatName: (contact: ChatContact) => string
  /** `fileName` names the message's exported attachment, if it has one. */
  formatMessage: (message: Message, contact: ChatContact, fileName: string | null) => string
}

export interface ExportJob {
  vault: VaultContext
  signal?: AbortSignal
  transcriptFormat: TranscriptFormat
  /** Receives the archive path of each file that is left out. */
  damagedPaths: string[]
}

/**
 * Returns whether `file` can be exported, and records `path` if not. A zip entry cannot be withdrawn
 * once it has begun, so the file is read twice: that costs little beside the zip's own checksum.
 */
export async function checkFile(
  job: ExportJob,
  file: FileReference,
  path: string,
): Promise<boolean> {
  const isIntact = await isFileIntact(job.vault, file, job.signal)
  if (!isIntact) job.damagedPaths.push(path)
  return isIntact
}
