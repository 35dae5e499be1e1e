import { io, type Socket } from "socket.io-client"

import { Emitter } from "@/core/async/Emitter"
import type { Network } from "@/services/network"

/** Real HTTP and sockets behind a switch that cuts them off. */
export class FakeNetwork extends Emitter<boolean> implements Network {
  isOnline = true
  private readonly sockets = new Set<Socket>()

  constructor(private readonly fetchResponse: Network["fetch"]) {
    super()
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline
    if (!isOnline) this.dropConnections()
    this.emit(isOnline)
  }

  dropConnections(): void {
    for (const socket of this.sockets) socket.io.engine?.close()
    this.sockets.clear()
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (!this.isOnline) throw new TypeError("Network request failed")
    return this.fetchResponse(url, init)
  }

  createSocket(...[url, options]: Parameters<Network["createSocket"]>): Socket {
    // With no transport, connecting fails at once.
    const socket = io(url, this.isOnline ? options : { ...options, transports: [] })
    this.sockets.add(socket)
    return socket
  }
}
