import { DEVICE_PATH, DEVICE_QUEUES_PATH } from "@alcove/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"

import { NetworkError } from "../http/sendRequest"
import type { ChangeKey, VaultContext } from "../session/context"
import { SECOND_MS } from "../units"
import { sendRemovals } from "./contacts/sendRemovals"
import { Inbox } from "./delivery/Inbox"
import { Outbox } from "./delivery/Outbox"
import { claimRestoredIdentity } from "./identity/claimIdentity"
import { findIdentity, getRelayDevice } from "./identity/identity"
import { Connection } from "./relay/Connection"
import { isPermanentRefusal, isRelayError } from "./relay/relayErrors"
import { type RelayDevice, sendRelayRequest } from "./relay/relayRequest"
import { RetryingTask } from "./RetryingTask"
import { createPresenceStore, type PresenceByPeer } from "./signals/presence"
import { Typing } from "./signals/Typing"
import { listDownloads, runDownload } from "./transfers/downloads"
import { type TransferProgress, TransferQueue } from "./transfers/TransferQueue"
import { listUploads, runUpload } from "./transfers/uploads"
import type { ConnectionState } from "./types"

const WIPE_TIMEOUT_MS = 5 * SECOND_MS

/**
 * The running part of the messenger, from unlock until lock. Commands are plain functions that
 * commit rows and emit a change; the workers here then do whatever those rows call for.
 */
export class ChatClient {
  readonly connectionStore: StoreApi<ConnectionState>
  readonly presenceStore: StoreApi<PresenceByPeer>
  readonly typingStore: Typing["store"]
  readonly transferStore = createStore<TransferProgress>(() => ({}))

  private readonly connection: Connection
  private readonly connectionTask: RetryingTask
  private readonly typing: Typing
  private readonly workers: { requestRun: () => void }[]
  private device: RelayDevice | null = null

  constructor(private readonly vault: VaultContext) {
    const connection = new Connection(vault)
    const transferParams = { vault, connection, progressStore: this.transferStore }
    this.connection = connection
    this.connectionTask = new RetryingTask(vault, () => this.connectIdentity())
    this.typing = new Typing(vault, connection)
    this.workers = [
      new Outbox(vault, connection),
      new Inbox(vault, connection),
      new TransferQueue({ ...transferParams, listTransfers: listUploads, runTransfer: runUpload }),
      new TransferQueue({
        ...transferParams,
        listTransfers: listDownloads,
        runTransfer: runDownload,
      }),
      new RetryingTask(vault, async () => {
        if (connection.getOnlineDevice()) await sendRemovals(vault)
      }),
    ]
    this.connectionStore = connection.store
    this.presenceStore = createPresenceStore(vault, connection)
    this.typingStore = this.typing.store
  }

  /** Contacts the relay only if the user has invited or redeemed before. */
  async start(): Promise<void> {
    const { services, settings, changes, signal } = this.vault
    if (services.config.relayUrl === null || signal.aborted) return
    const subscriptions = [
      changes.subscribe((key) => this.handleChange(key)),
      services.network.subscribe((isOnline) => this.handleConnectivity(isOnline)),
      services.appLifecycle.subscribe((state) => {
        if (state === "active") this.reconnectIfOffline()
      }),
      this.connectionStore.subscribe(() => this.runWorkers()),
      settings.store.subscribe((current, previous) => {
        if (current.sendReadReceipts === previous.sendReadReceipts) return
        changes.emit(["messages"])
        changes.emit(["chats"])
      }),
    ]
    signal.addEventListener("abort", () => subscriptions.forEach((unsubscribe) => unsubscribe()))
    this.connectionTask.requestRun()
  }

  /** Call on every change of the composer's text. Repeats are throttled. */
  reportTyping(contactId: string, isTyping: boolean): void {
    this.typing.reportTyping(contactId, isTyping)
  }

  /**
   * Asks the relay to delete this device's queues, and its registration unless a backup needs it.
   * Call it just before an emergency clear: the request needs nothing more from the vault.
   */
  requestRelayWipe({ keepRegistration }: { keepRegistration: boolean }): void {
    const { device } = this
    if (!device) return
    const { services } = this.vault
    const path = keepRegistration ? DEVICE_QUEUES_PATH : DEVICE_PATH
    // Nothing is left to retry from, and the relay expires by itself what a failure leaves there.
    void Promise.allSettled([
      sendRelayRequest(
        { services },
        { method: "DELETE", path, device, timeoutMs: WIPE_TIMEOUT_MS },
      ),
    ])
  }

  private async connectIdentity(): Promise<void> {
    try {
      await claimRestoredIdentity(this.vault)
    } catch (error) {
      if (isRelayError(error)) this.connection.handleFailure(error)
      if (isPermanentRefusal(error)) return
      throw error
    }
    this.device = getRelayDevice(await findIdentity(this.vault.database.queries))
    if (this.device) this.connection.connect(this.device)
    else this.connection.disconnect()
  }

  private handleChange([topic, subject]: ChangeKey): void {
    if (topic === "messages") this.runWorkers()
    if (topic === "chats" && subject === "identity") this.connectionTask.requestRun()
  }

  private handleConnectivity(isOnline: boolean): void {
    // A socket from before the change would fail only at its timeout or next heartbeat.
    const state = this.connectionStore.getState()
    if (state === "connecting" || (state === "online" && !isOnline)) {
      this.connection.handleFailure(new NetworkError(`The system reported isOnline=${isOnline}`))
    }
    if (isOnline) this.reconnectIfOffline()
  }

  private reconnectIfOffline(): void {
    if (this.connectionStore.getState() === "offline") this.connectionTask.requestRun()
  }

  private runWorkers(): void {
    for (const worker of this.workers) worker.requestRun()
  }
}
