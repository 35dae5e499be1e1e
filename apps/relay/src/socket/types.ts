import type {
  ClientToServerEvents,
  PeerPresence,
  ServerToClientEvents,
  SocketAuth,
  TypingEnvelope,
} from "@alcove/protocol"
import type { Server, Socket } from "socket.io"

/** What nodes tell each other. A queued envelope is never in one: its node reads it in order. */
export type NodeSignal =
  | { type: "queueChanged" }
  | { type: "disconnect" }
  | { type: "presence"; presence: PeerPresence }
  | { type: "typing"; envelope: TypingEnvelope }

interface NodeEvents {
  signal: (relayUserIds: string[], signal: NodeSignal) => void
}

export type ClientEventName = keyof ClientToServerEvents

/** A client's arguments are unknown until they are validated. */
type UnvalidatedEvents = Record<ClientEventName, (...args: unknown[]) => void>

type SocketData = Omit<SocketAuth, "token">

export type SocketServer = Server<UnvalidatedEvents, ServerToClientEvents, NodeEvents, SocketData>
export type DeviceSocket = Socket<UnvalidatedEvents, ServerToClientEvents, NodeEvents, SocketData>
