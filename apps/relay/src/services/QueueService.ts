import {
  NOTIFYING_KIND,
  type PendingMessages,
  type QueuedEnvelope,
  type TypingEnvelope,
} from "@alcove/protocol"

import { Batcher } from "./Batcher"
import type { MediaService } from "./MediaService"
import { assertPaired, createNotPairedError } from "./pairing"
import { QueueQuota } from "./QueueQuota"
import type { ServiceContext } from "./ServiceContext"
import type {
  AppendResult,
  EnvelopeKey,
  EnvelopeRow,
  QueueCursor,
  RouteFilter,
} from "../storage/RelayStore"

const MAX_APPEND_BATCH_SIZE = 256
const MAX_DELETE_BATCH_SIZE = 1024
const MAX_READ_BATCH_SIZE = 64
const MAX_PAGE_BYTES = 512 * 1024

export interface QueuePage {
  rows: EnvelopeRow[]
  /** Whether a limit ended the page, so that more rows may follow. */
  isFull: boolean
}

export class QueueService {
  private readonly appends = new Batcher(MAX_APPEND_BATCH_SIZE, (envelopes: QueuedEnvelope[]) =>
    this.appendBatch(envelopes),
  )
  private readonly deletes = new Batcher(MAX_DELETE_BATCH_SIZE, (keys: EnvelopeKey[]) =>
    this.deleteBatch(keys),
  )
  private readonly reads = new Batcher(MAX_READ_BATCH_SIZE, (cursors: QueueCursor[]) =>
    this.context.store.envelopes.listPages(cursors, MAX_PAGE_BYTES),
  )

  constructor(
    private readonly context: ServiceContext,
    private readonly media: MediaService,
  ) {}

  createQuota(): QueueQuota {
    return new QueueQuota(this.context)
  }

  /** Resolves once `envelope` is committed. Calls with one `senderQuota` commit in call order. */
  async enqueueEnvelope(envelope: QueuedEnvelope, senderQuota: QueueQuota): Promise<void> {
    await senderQuota.admitEnvelope(envelope, async () => {
      const { status } = await this.appends.submitItem(envelope)
      if (status === "notPaired") throw createNotPairedError()
    })
  }

  async forwardTyping(envelope: TypingEnvelope): Promise<void> {
    await assertPaired(this.context.store.pairings, envelope.from, envelope.to)
    this.context.notifier.sendTyping(envelope)
  }

  async readPage(cursor: QueueCursor): Promise<QueuePage> {
    const rows = await this.reads.submitItem(cursor)
    const sizeBytes = rows.reduce((total, { envelope }) => total + envelope.ciphertext.length, 0)
    return { rows, isFull: rows.length === cursor.maxCount || sizeBytes >= MAX_PAGE_BYTES }
  }

  async acknowledgeEnvelope(key: EnvelopeKey): Promise<void> {
    const hadBlob = await this.deletes.submitItem(key)
    if (hadBlob) await this.media.deleteBlob(key.msgId)
  }

  async getPendingMessages(recipientId: string): Promise<PendingMessages> {
    const { envelopes } = this.context.store
    const latestSequence = await envelopes.findLatestSequence(recipientId, NOTIFYING_KIND)
    return { hasPendingMessages: latestSequence > 0, latestSequence }
  }

  /** Deletes the matching envelopes and blobs. */
  async purgeRoute(filter: RouteFilter): Promise<void> {
    const { store, blobStore } = this.context
    await store.envelopes.deleteByRoute(filter)
    await blobStore.deleteBlobs(await store.blobs.deleteByRoute(filter))
  }

  private async appendBatch(envelopes: QueuedEnvelope[]): Promise<AppendResult[]> {
    const { store, clock, notifier } = this.context
    const results = await store.envelopes.append(envelopes, clock.getCurrentTimeMs())
    const storedResults = results.filter((result) => result.status === "stored")
    notifier.notifyQueued(storedResults.map(({ row }) => row))
    return results
  }

  private async deleteBatch(keys: EnvelopeKey[]): Promise<boolean[]> {
    const blobIds = new Set(await this.context.store.envelopes.deleteMany(keys))
    return keys.map(({ msgId }) => blobIds.has(msgId))
  }
}
