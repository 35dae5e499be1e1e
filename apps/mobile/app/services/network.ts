import type { ManagerOptions, Socket, SocketOptions } from "socket.io-client"

import type { Unsubscribe } from "./subscription"

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>
  createSocket(url: string, options: Partial<ManagerOptions & SocketOptions>): Socket
  /** Reports connectivity changes. Being online does not prove that a server is reachable. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}
