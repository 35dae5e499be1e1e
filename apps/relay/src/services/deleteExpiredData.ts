import { ENVELOPE_TTL_MS, INVITE_RETENTION_MS, ORPHANED_BLOB_TTL_MS } from "@alcove/protocol"

import type { ServiceContext } from "./ServiceContext"

/** A blob's row is stored before its file, so a file with no row is an interrupted deletion. */
async function deleteUnindexedFiles({ store, blobStore }: ServiceContext): Promise<void> {
  const fileIds = await blobStore.listBlobIds()
  const indexedIds = new Set((await store.blobs.findMany(fileIds)).map(({ blobId }) => blobId))
  await blobStore.deleteBlobs(fileIds.filter((blobId) => !indexedIds.has(blobId)))
}

/** Every step is idempotent, so each node runs this with no coordination. */
export async function deleteExpiredData(context: ServiceContext): Promise<void> {
  const { store, blobStore, clock } = context
  const now = clock.getCurrentTimeMs()
  await store.invites.deleteCreatedBefore(now - INVITE_RETENTION_MS)
  await store.envelopes.deleteAcceptedBefore(now - ENVELOPE_TTL_MS)
  await store.blobs.deleteOrphans(now - ORPHANED_BLOB_TTL_MS)
  await deleteUnindexedFiles(context)
  await blobStore.deleteUploadsStartedBefore(now - ORPHANED_BLOB_TTL_MS)
}
