import { queuedEnvelopeSchema, type TypingEnvelope, typingEnvelopeSchema } from "@alcove/protocol"
import { createStore } from "zustand/vanilla"

import type { CancelTimeout } from "@/services/clock"

import { generateId } from "../../crypto/primitives"
import { runInBackground } from "../../session/backgroundTask"
import type { VaultContext } from "../../session/context"
import { SECOND_MS } from "../../units"
import { authenticateSender, findContactRow } from "../contacts/contactRows"
import { encryptEnvelope } from "../protocol/outerLayer"
import type { Connection } from "../relay/Connection"

const REPEAT_INTERVAL_MS = 3 * SECOND_MS
/** The indicator clears by itself, because a peer that vanishes cannot say that it stopped. */
export const TYPING_TIMEOUT_MS = 8 * SECOND_MS

const senderSchema = queuedEnvelopeSchema.pick({ from: true, kind: true })

/** Typing indicators in both directions. They are never queued or stored. */
export class Typing {
  /** By `ChatContact.relayUserId`. */
  readonly store = createStore<Record<string, boolean>>(() => ({}))
  private readonly lastSentMsByContactId = new Map<string, number>()
  private readonly timeoutsByPeerId = new Map<string, CancelTimeout>()

  constructor(
    private readonly vault: VaultContext,
    private readonly connection: Connection,
  ) {
    connection.subscribe("typing", typingEnvelopeSchema, (envelope) =>
      runInBackground(vault, this.receiveSignal(envelope)),
    )
    connection.subscribe("envelope", senderSchema, ({ from, kind }) => {
      if (kind === "msg") this.clearIndicator(from)
    })
    connection.store.subscribe(() => this.clearAllIndicators())
    vault.settings.store.subscribe(({ sendTyping }) => {
      if (!sendTyping) this.clearAllIndicators()
    })
  }

  reportTyping(contactId: string, isTyping: boolean): void {
    if (!this.isEnabled()) return
    const nowMs = this.vault.services.clock.getElapsedRealtimeMs()
    const lastSentMs = this.lastSentMsByContactId.get(contactId)
    const isRedundant =
      lastSentMs === undefined ? !isTyping : isTyping && nowMs - lastSentMs < REPEAT_INTERVAL_MS
    if (isRedundant) return

    if (isTyping) this.lastSentMsByContactId.set(contactId, nowMs)
    else this.lastSentMsByContactId.delete(contactId)
    runInBackground(this.vault, this.sendSignal(contactId, isTyping))
  }

  private async sendSignal(contactId: string, isTyping: boolean): Promise<void> {
    const { sodium, clock } = this.vault.services
    const contact = await findContactRow(this.vault.database.queries, contactId)
    const device = this.connection.getOnlineDevice()
    if (!device || !contact || contact.disconnected || !this.isEnabled()) return
    const route = {
      to: contact.relayUserId,
      from: device.relayUserId,
      msgId: generateId(sodium),
      kind: "typing" as const,
      ts: clock.getCurrentTimeMs(),
    }
    const plaintext = Uint8Array.of(Number(isTyping))
    this.connection.emitEvent(
      "typing",
      encryptEnvelope(sodium, contact.sharedKey, route, plaintext),
    )
  }

  private async receiveSignal(envelope: TypingEnvelope): Promise<void> {
    const { sodium, clock } = this.vault.services
    const { queries } = this.vault.database
    const sender = await authenticateSender({ queries, sodium }, envelope)
    if (!sender || !this.isEnabled()) return

    const peerId = envelope.from
    if (sender.plaintext[0] !== 1) return this.clearIndicator(peerId)
    this.timeoutsByPeerId.get(peerId)?.()
    const cancelTimeout = clock.scheduleTimeout(
      () => this.clearIndicator(peerId),
      TYPING_TIMEOUT_MS,
    )
    this.timeoutsByPeerId.set(peerId, cancelTimeout)
    this.store.setState({ [peerId]: true })
  }

  private clearIndicator(peerId: string): void {
    this.timeoutsByPeerId.get(peerId)?.()
    if (this.timeoutsByPeerId.delete(peerId)) this.store.setState({ [peerId]: false })
  }

  private clearAllIndicators(): void {
    for (const peerId of this.timeoutsByPeerId.keys()) this.clearIndicator(peerId)
  }

  private isEnabled(): boolean {
    return this.vault.settings.getValue().sendTyping && this.connection.getOnlineDevice() !== null
  }
}
