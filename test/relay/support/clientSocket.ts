import {
  type ClientToServerEvents,
  type ServerToClientEvents,
  SOCKET_TRANSPORTS,
  type SocketAuth,
} from "@alcove/protocol"
import { io, type Socket } from "socket.io-client"

export type ClientSocket = Socket<ServerToClientEvents, ClientToServerEvents>

export function createClientSocket(url: string, auth: SocketAuth): ClientSocket {
  return io(url, { auth, transports: SOCKET_TRANSPORTS, forceNew: true, reconnection: false })
}

/** Rejects with the `RelayRefusal` of a refused handshake. */
export function waitForConnection(socket: ClientSocket): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.once("connect", resolve)
    socket.once("connect_error", (error) => reject("data" in error ? error.data : error))
  })
}
