import { z } from "zod"

import { isDocumentUri, type MediaSource } from "./mediaSource"
import type { VaultContext } from "../../session/context"

const deferredSelectionSchema = z.object({
  /** What the lock interrupted. */
  stage: z.enum(["picking", "importing"]),
  /** Null when Add was pressed outside any album. */
  albumId: z.string().nullable(),
  sources: z.array(z.custom<MediaSource>()),
  /** Counts the sources that existed only as temporary copies, which a lock deletes. */
  discardedCount: z.number(),
})

type DeferredSelection = z.output<typeof deferredSelectionSchema>

/** Stores in memory, for the next unlock, references to sources that a lock left unimported. */
export function deferSelection(
  { deferredResults, slot }: VaultContext,
  selection: Omit<DeferredSelection, "discardedCount">,
): void {
  const sources = selection.sources.map(convertToReference).filter((source) => source !== null)
  const discardedCount = selection.sources.length - sources.length
  deferredResults.putResult(slot.vaultId, "pickedMedia", { ...selection, sources, discardedCount })
}

export function takeDeferredSelection({
  deferredResults,
  slot,
}: VaultContext): DeferredSelection | null {
  return deferredResults.takeResult(slot.vaultId, "pickedMedia", deferredSelectionSchema)
}

/** Returns a source that needs no temporary copy, or null when there is none. */
function convertToReference(source: MediaSource): MediaSource | null {
  switch (source.type) {
    case "asset":
      return source
    case "file":
      return isDocumentUri(source.file.uri) ? source : null
    case "pickerCopy": {
      const { assetId, fileName } = source.file
      return assetId === null ? null : { type: "asset", assetId, fileName }
    }
  }
}
