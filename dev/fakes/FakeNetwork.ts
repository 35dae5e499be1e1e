import { io, type Socket } from "socket.io-client"

import { Emitter } from "@/core/async/Emitter"
import { collectBytes } from "@/core/crypto/byteStream"
import { readFileChunks } from "@/core/storage/fileChunks"
import type { FileSystem } from "@/services/fileSystem"
import type { FileUpload, FileUploadResponse, Network } from "@/services/network"

/** Real HTTP and sockets behind a switch that cuts them off. */
export class FakeNetwork extends Emitter<boolean> implements Network {
  isOnline = true
  private readonly sockets = new Set<Socket>()

  constructor(
    private readonly fetchResponse: Network["fetch"],
    private readonly fileSystem: FileSystem,
  ) {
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

  /** Buffers the file, because a browser cannot stream a request body over HTTP/1.1. */
  async uploadFile(upload: FileUpload): Promise<FileUploadResponse> {
    const { url, fileUri, headers, signal, onProgress } = upload
    const body = new Uint8Array(await collectBytes(readFileChunks(this.fileSystem, fileUri)))
    const response = await this.fetch(url, { method: "PUT", headers, body, signal })
    onProgress(body.length)
    return { status: response.status, body: await response.text() }
  }

  createSocket(...[url, options]: Parameters<Network["createSocket"]>): Socket {
    // With no transport, connecting fails at once.
    const socket = io(url, this.isOnline ? options : { ...options, transports: [] })
    this.sockets.add(socket)
    return socket
  }
}
