import { format } from "date-fns/format"

import { ArchiveDirectory } from "./ArchiveDirectory"
import { checkFile, type ExportJob } from "./exportJob"
import type { ZipEntry } from "./streamZip"
import { iterateInTimeSlices } from "../async/job"
import { listChatSummaries } from "../chat/contacts/contactQueries"
import { type HistoryCursor, type HistoryPage, listMessages } from "../chat/messages/history"
import type { ChatContact, Message } from "../chat/types"
import { encodeUtf8 } from "../crypto/encoding"
import type { VaultContext } from "../session/context"
import { getExtension } from "../storage/mimeTypes"

const PAGE_SIZE = 200

/** A `Message` exposes neither the file nor the caption of a view-once item, so none is exported. */
export async function* iterateChatEntries(job: ExportJob): AsyncGenerator<ZipEntry> {
  const chatsDirectory = new ArchiveDirectory("Chats")
  for (const { contact } of await listChatSummaries(job.vault)) {
    const directory = chatsDirectory.createSubdirectory(job.transcriptFormat.getChatName(contact))
    yield* iterateEntriesOfChat(job, contact, directory)
  }
}

/** The transcript comes last, so that it names only the attachments that were written. */
async function* iterateEntriesOfChat(
  job: ExportJob,
  contact: ChatContact,
  directory: ArchiveDirectory,
): AsyncGenerator<ZipEntry> {
  const { vault, signal } = job
  const fileNames = new Map<string, string>()
  for await (const messages of iterateInTimeSlices(iteratePages(vault, contact), signal)) {
    for (const { id, attachment, sentAt } of messages) {
      if (!attachment?.file) continue
      const path = directory.allocatePath(
        format(sentAt, "yyyy-MM-dd HH.mm.ss") + getExtension(attachment.mime),
      )
      if (!(await checkFile(job, attachment.file, path))) continue
      yield {
        path,
        modifiedAt: sentAt,
        chunks: vault.files.decryptChunks(attachment.file, { signal }),
      }
      fileNames.set(id, path.slice(path.lastIndexOf("/") + 1))
    }
  }
  yield {
    path: directory.allocatePath("Messages.txt"),
    modifiedAt: vault.services.clock.getCurrentTimeMs(),
    chunks: iterateTranscript(job, contact, fileNames),
  }
}

async function* iterateTranscript(
  { vault, transcriptFormat }: ExportJob,
  contact: ChatContact,
  fileNames: Map<string, string>,
): AsyncGenerator<Uint8Array> {
  for await (const messages of iteratePages(vault, contact)) {
    const lines = messages.map((message) =>
      transcriptFormat.formatMessage(message, contact, fileNames.get(message.id) ?? null),
    )
    yield encodeUtf8(lines.map((line) => `${line}\n`).join(""))
  }
}

async function* iteratePages(vault: VaultContext, contact: ChatContact): AsyncGenerator<Message[]> {
  let cursor: HistoryCursor | null = { after: 0 }
  while (cursor) {
    const page: HistoryPage = await listMessages(vault, contact.id, cursor, PAGE_SIZE)
    yield page.messages
    cursor = page.newerCursor
  }
}
