import ICAL from "ical.js"
import { once } from "node:events"
import { buffer } from "node:stream/consumers"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import yauzl from "yauzl"

import type { JobOptions } from "@/core/async/job"
import { createExport } from "@/core/export/createExport"
import type { ExportSelection } from "@/core/export/inventory"
import type { VaultContext } from "@/core/session/context"
import { listAlbums } from "@/core/vault/albumQueries"
import { transcriptFormat } from "@/screens/export/transcriptFormat"

/** Exports everything, unless `overrides` say otherwise. */
export async function runExport(
  vault: VaultContext,
  overrides: Partial<ExportSelection> = {},
  options?: JobOptions,
) {
  const albumIds = (await listAlbums(vault)).map(({ id }) => id)
  const selection = { albumIds, hasContacts: true, hasChats: true, ...overrides }
  return createExport(vault, selection, transcriptFormat, options)
}

export async function exportAndReadBack(vault: VaultContext, overrides?: Partial<ExportSelection>) {
  const result = await runExport(vault, overrides)
  if (result.status !== "created") throw new Error(`createExport returned status=${result.status}`)
  const contents = await readZip(result.archive.file.uri)
  return { ...result.archive, contents, paths: [...contents.keys()] }
}

/** Returns each entry's bytes by path. yauzl rejects a path that would leave the output directory. */
export async function readZip(uri: string): Promise<Map<string, Buffer>> {
  const openZip = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open)
  const zip = await openZip(fileURLToPath(uri), { autoClose: false, strictFileNames: true })
  const entries: yauzl.Entry[] = []
  const contents = new Map<string, Buffer>()
  try {
    zip.on("entry", (entry) => entries.push(entry))
    await once(zip, "end")
    for (const entry of entries) {
      contents.set(
        entry.fileName,
        await buffer(await promisify(zip.openReadStream.bind(zip))(entry)),
      )
    }
    return contents
  } finally {
    zip.close()
  }
}

export function parseVCards(bytes: Uint8Array = new Uint8Array()): ICAL.Component[] {
  const parsed = ICAL.parse(Buffer.from(bytes).toString())
  const cards: unknown[][] = parsed[0] === "vcard" ? [parsed] : parsed
  return cards.map((card) => new ICAL.Component(card))
}
