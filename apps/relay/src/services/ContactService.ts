import type { ReportRequest } from "@alcove/protocol"

import type { PresenceService } from "./PresenceService"
import type { QueueService } from "./QueueService"
import type { ServiceContext } from "./ServiceContext"

export class ContactService {
  constructor(
    private readonly context: ServiceContext,
    private readonly queue: QueueService,
    private readonly presence: PresenceService,
  ) {}

  /** What `relayUserId` has already sent stays queued: the relay accepted it for delivery. */
  async removeContact(relayUserId: string, peerId: string): Promise<void> {
    const { pairings } = this.context.store
    if (await pairings.exists(relayUserId, peerId)) {
      await pairings.delete(relayUserId, peerId)
      this.presence.retractPresence(relayUserId, peerId)
    }
    await this.queue.purgeRoute({ senderId: peerId, recipientId: relayUserId })
  }

  /** Needs no pairing, so that a peer cannot avoid a report by removing the reporter first. */
  async reportContact(reporterId: string, { peerId, reason }: ReportRequest): Promise<void> {
    const { store, clock } = this.context
    const [reportedDevice] = await store.devices.findMany([peerId])
    if (reportedDevice) {
      await store.reports.insert({
        reporterId,
        reportedId: peerId,
        reason,
        createdAt: clock.getCurrentTimeMs(),
      })
    }
    await this.removeContact(reporterId, peerId)
  }
}
