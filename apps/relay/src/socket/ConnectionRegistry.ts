import type { PeerPresence, TypingEnvelope } from "@alcove/protocol"

import type { DeviceConnection } from "./DeviceConnection"
import type { NodeSignal } from "./types"
import { isCurrentDevice } from "../services/AuthService"
import type { DeviceNotifier } from "../services/ServiceContext"
import type { DeviceStore, EnvelopeRow } from "../storage/RelayStore"

/** Keeps a signal within the 8,000 bytes of one PostgreSQL notification. */
const MAX_IDS_PER_SIGNAL = 200

type PublishSignal = (relayUserIds: string[], signal: NodeSignal) => void

/** This node's connections, one per identity. Other devices are reached through `publishSignal`. */
export class ConnectionRegistry implements DeviceNotifier {
  private readonly connections = new Map<string, DeviceConnection>()

  constructor(private readonly publishSignal: PublishSignal) {}

  addConnection(connection: DeviceConnection): void {
    const { relayUserId } = connection.socket.data
    this.disconnectDevice(relayUserId)
    this.connections.set(relayUserId, connection)
    connection.socket.on("disconnect", () => {
      if (this.connections.get(relayUserId) === connection) this.connections.delete(relayUserId)
    })
  }

  listConnectionIds(): string[] {
    return [...this.connections.values()].map(({ socket }) => socket.id)
  }

  notifyQueued(rows: EnvelopeRow[]): void {
    const remoteIds = new Set<string>()
    for (const row of rows) {
      const connection = this.connections.get(row.envelope.to)
      if (connection) connection.reader.offerRow(row)
      else remoteIds.add(row.envelope.to)
    }
    this.routeSignal([...remoteIds], { type: "queueChanged" })
  }

  sendPresence(recipientIds: string[], presence: PeerPresence): void {
    this.routeSignal(recipientIds, { type: "presence", presence })
  }

  sendTyping(envelope: TypingEnvelope): void {
    this.routeSignal([envelope.to], { type: "typing", envelope })
  }

  disconnectDevice(relayUserId: string): void {
    this.routeSignal([relayUserId], { type: "disconnect" })
  }

  /** Passes `signal` to those of `relayUserIds` that are connected to this node. */
  dispatchSignal(relayUserIds: string[], signal: NodeSignal): void {
    for (const relayUserId of relayUserIds) this.connections.get(relayUserId)?.handleSignal(signal)
  }

  /** Compares each connection with its stored device, which covers lost signals and bans. */
  async reconcileConnections(deviceStore: DeviceStore): Promise<void> {
    const connections = new Map(this.connections)
    const devices = await deviceStore.findMany([...connections.keys()])
    const devicesById = new Map(devices.map((device) => [device.relayUserId, device]))
    for (const [relayUserId, connection] of connections) {
      const device = devicesById.get(relayUserId)
      if (device && isCurrentDevice(device, connection.socket.data.deviceId)) {
        connection.reader.reconcileSequence(device.lastSequence)
      } else {
        connection.close()
      }
    }
  }

  private routeSignal(relayUserIds: string[], signal: NodeSignal): void {
    const remoteIds = relayUserIds.filter((relayUserId) => !this.connections.has(relayUserId))
    this.dispatchSignal(relayUserIds, signal)
    while (remoteIds.length > 0) this.publishSignal(remoteIds.splice(0, MAX_IDS_PER_SIGNAL), signal)
  }
}
