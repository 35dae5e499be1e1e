import { base64 } from "@scure/base"

import { checkFile, type ExportJob } from "./exportJob"
import type { ZipEntry } from "./streamZip"
import { encodeVCard } from "./vCard"
import { iterateContacts } from "../contacts/contactQueries"
import type { HiddenContact } from "../contacts/tables"
import { collectBytes } from "../crypto/byteStream"

const CONTACTS_PATH = "Contacts.vcf"

/** All contacts share one file, which an address book imports in one step. */
export function createContactsEntry(job: ExportJob): ZipEntry {
  const modifiedAt = job.vault.services.clock.getCurrentTimeMs()
  return { path: CONTACTS_PATH, modifiedAt, chunks: iterateVCards(job) }
}

async function* iterateVCards(job: ExportJob): AsyncGenerator<Uint8Array> {
  for await (const contact of iterateContacts(job.vault)) {
    yield await collectBytes(encodeVCard(contact.fields, await encodePhoto(job, contact)))
  }
}

async function encodePhoto(
  job: ExportJob,
  { displayName, photoFileId: fileId }: HiddenContact,
): Promise<string | null> {
  if (fileId === null) return null
  if (!(await checkFile(job, { fileId }, `${CONTACTS_PATH}/${displayName}.jpg`))) return null
  return base64.encode(await job.vault.files.decryptBytes({ fileId }))
}
