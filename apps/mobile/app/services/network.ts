import type { ManagerOptions, Socket, SocketOptions } from "socket.io-client"

import type { Unsubscribe } from "./subscription"

export interface FileUpload {
  url: string
  fileUri: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress: (sentBytes: number) => void
}

export interface FileUploadResponse {
  status: number
  body: string
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>
  /** Streams a file as the body of a PUT. Every status resolves; a transport failure rejects. */
  uploadFile(upload: FileUpload): Promise<FileUploadResponse>
  createSocket(url: string, options: Partial<ManagerOptions & SocketOptions>): Socket
  /** Reports connectivity changes. Being online does not prove that a server is reachable. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}
