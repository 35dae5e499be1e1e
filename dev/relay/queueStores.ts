import type { QueuedEnvelope } from "@alcove/protocol"

import { getPairingKey, matchesRoute, type Tables } from "./tables"
import type {
  AppendResult,
  BlobIndex,
  EnvelopeRow,
  EnvelopeStore,
  QueueCursor,
  RouteFilter,
  Usage,
} from "../../apps/relay/src/storage/RelayStore"

function getEnvelopeKey(recipientId: string, msgId: string): string {
  return `${recipientId},${msgId}`
}

function computeUsage(sizesBytes: number[]): Usage {
  return { count: sizesBytes.length, sizeBytes: sizesBytes.reduce((sum, size) => sum + size, 0) }
}

function selectEnvelopeRows({ envelopes }: Tables, filter: RouteFilter): EnvelopeRow[] {
  return envelopes.selectRows((entry) => matchesRoute(entry, filter)).map(({ row }) => row)
}

function appendEnvelope(
  tables: Tables,
  envelope: QueuedEnvelope,
  acceptedAt: number,
): AppendResult {
  const { from: senderId, to: recipientId, msgId } = envelope
  const recipient = tables.devices.get(recipientId)
  if (!recipient || !tables.pairings.has(getPairingKey(senderId, recipientId))) {
    return { status: "notPaired" }
  }
  const sequence = recipient.lastSequence + 1
  tables.devices.set(recipientId, { ...recipient, lastSequence: sequence })
  const key = getEnvelopeKey(recipientId, msgId)
  if (tables.envelopes.has(key)) return { status: "duplicate" }

  const blob = tables.blobs.get(msgId)
  const hasBlob = blob !== undefined && matchesRoute(blob, { senderId, recipientId })
  const row = { envelope, sequence, hasBlob }
  tables.envelopes.set(key, { senderId, recipientId, row, acceptedAt })
  return { status: "stored", row }
}

function listPage(tables: Tables, cursor: QueueCursor, maxPageBytes: number): EnvelopeRow[] {
  const page: EnvelopeRow[] = []
  let sizeBytes = 0
  for (const row of selectEnvelopeRows(tables, { recipientId: cursor.recipientId })) {
    if (page.length === cursor.maxCount || sizeBytes >= maxPageBytes) break
    if (row.sequence <= cursor.afterSequence) continue
    page.push(row)
    sizeBytes += row.envelope.ciphertext.length
  }
  return page
}

export function createEnvelopeStore(tables: Tables): EnvelopeStore {
  const { envelopes } = tables
  return {
    async append(batch, acceptedAt) {
      return batch.map((envelope) => appendEnvelope(tables, envelope, acceptedAt))
    },
    async listPages(cursors, maxPageBytes) {
      return cursors.map((cursor) => listPage(tables, cursor, maxPageBytes))
    },
    async findLatestSequence(recipientId, kind) {
      const rows = selectEnvelopeRows(tables, { recipientId })
      return rows.filter(({ envelope }) => envelope.kind === kind).at(-1)?.sequence ?? 0
    },
    async measureUsage(route) {
      const rows = selectEnvelopeRows(tables, route)
      return computeUsage(rows.map(({ envelope }) => envelope.ciphertext.length))
    },
    async deleteMany(envelopeKeys) {
      const keys = envelopeKeys.map(({ recipientId, msgId }) => getEnvelopeKey(recipientId, msgId))
      const entries = envelopes.getRows(keys)
      for (const key of keys) envelopes.delete(key)
      return entries.filter(({ row }) => row.hasBlob).map(({ row }) => row.envelope.msgId)
    },
    async deleteByRoute(filter) {
      envelopes.deleteRows((entry) => matchesRoute(entry, filter))
    },
    async deleteAcceptedBefore(cutoff) {
      envelopes.deleteRows(({ acceptedAt }) => acceptedAt < cutoff)
    },
  }
}

export function createBlobIndex({ blobs, envelopes }: Tables): BlobIndex {
  return {
    async upsert(blob) {
      const isOwner = matchesRoute(blobs.get(blob.blobId) ?? blob, blob)
      if (isOwner) blobs.set(blob.blobId, blob)
      return isOwner
    },
    async findMany(blobIds) {
      return blobs.getRows(blobIds)
    },
    async measureUsage(senderId) {
      const rows = blobs.selectRows((blob) => blob.senderId === senderId)
      return computeUsage(rows.map(({ sizeBytes }) => sizeBytes))
    },
    async delete(blobId) {
      blobs.delete(blobId)
    },
    async deleteByRoute(filter) {
      return blobs.deleteRows((blob) => matchesRoute(blob, filter)).map(({ blobId }) => blobId)
    },
    async deleteOrphans(cutoff) {
      blobs.deleteRows(
        ({ blobId, recipientId, createdAt }) =>
          createdAt < cutoff && !envelopes.has(getEnvelopeKey(recipientId, blobId)),
      )
    },
  }
}
