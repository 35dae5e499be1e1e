import type { StoreApi } from "zustand/vanilla"

import type { ByteProgress, JobOptions } from "../../async/job"
import { runInBackground } from "../../session/backgroundTask"
import type { VaultContext } from "../../session/context"
import type { Connection } from "../relay/Connection"
import type { RelayDevice } from "../relay/relayRequest"
import { RetryingTask } from "../RetryingTask"

/** The running uploads and downloads, by `Message.sequence`. */
export type TransferProgress = Record<number, ByteProgress>

export interface TransferOptions extends Required<JobOptions> {
  device: RelayDevice
}

interface Transfer {
  blobId: string
  messageSequence: number
}

interface TransferQueueParams<Item extends Transfer> {
  vault: VaultContext
  connection: Connection
  progressStore: StoreApi<TransferProgress>
  listTransfers: (vault: VaultContext) => Promise<Item[]>
  /** Resolves once `listTransfers` no longer returns `item`, and rejects to be retried. */
  runTransfer: (vault: VaultContext, item: Item, options: TransferOptions) => Promise<void>
}

/** Runs one direction's transfers one at a time, while the relay is connected. */
export class TransferQueue<Item extends Transfer> {
  private readonly task: RetryingTask
  private active: { blobId: string; controller: AbortController } | null = null

  constructor(private readonly params: TransferQueueParams<Item>) {
    this.task = new RetryingTask(params.vault, () => this.runTransfers())
    // The socket's heartbeat notices a dead network sooner than a stalled request does.
    params.connection.store.subscribe(() => this.active?.controller.abort())
  }

  /** Starts what is waiting, and aborts a transfer whose message was deleted or paused. */
  requestRun(): void {
    runInBackground(this.params.vault, this.abortObsoleteTransfer())
    this.task.requestRun()
  }

  private async abortObsoleteTransfer(): Promise<void> {
    const { active, params } = this
    if (!active) return
    const items = await params.listTransfers(params.vault)
    if (!items.some(({ blobId }) => blobId === active.blobId)) active.controller.abort()
  }

  private async runTransfers(): Promise<void> {
    const { vault, connection, listTransfers } = this.params
    // A failing transfer does not hold back the ones after it.
    const errors = new Map<string, unknown>()
    for (;;) {
      const item = (await listTransfers(vault)).find(({ blobId }) => !errors.has(blobId))
      const device = connection.getOnlineDevice()
      if (!item || !device) break
      await this.runTransfer(item, device).catch((error: unknown) => errors.set(item.blobId, error))
    }
    for (const error of errors.values()) throw error
  }

  private async runTransfer(item: Item, device: RelayDevice): Promise<void> {
    const { vault, progressStore, runTransfer } = this.params
    const controller = new AbortController()
    this.active = { blobId: item.blobId, controller }
    try {
      await runTransfer(vault, item, {
        device,
        signal: controller.signal,
        onProgress: (progress) => progressStore.setState({ [item.messageSequence]: progress }),
      })
    } catch (error) {
      if (!controller.signal.aborted) throw error
    } finally {
      this.active = null
      const remainingProgress = { ...progressStore.getState() }
      delete remainingProgress[item.messageSequence]
      progressStore.setState(remainingProgress, true)
    }
  }
}
