import { socketAuthSchema } from "@alcove/protocol"
import { nextTick } from "node:process"

import type { RelayContext } from "../RelayContext"
import { RelayError } from "../RelayError"
import type { ConnectionRegistry } from "./ConnectionRegistry"
import { DeviceConnection } from "./DeviceConnection"
import { parsePayload } from "./parsePayload"
import type { DeviceSocket, SocketServer } from "./types"

async function authenticateSocket(socket: DeviceSocket, { services }: RelayContext): Promise<void> {
  const { token, ...socketData } = parsePayload(socketAuthSchema, socket.handshake.auth)
  const device = await services.auth.authenticateDevice(token, socketData.deviceId)
  if (device.relayUserId !== socketData.relayUserId) {
    throw new RelayError("deviceUnknown", "token does not belong to relayUserId")
  }
  socket.data = socketData
}

/** Engine.IO writes each buffered packet separately; corking makes one system call of them. */
function coalesceWrites(socket: DeviceSocket): void {
  const tcpSocket = socket.request.socket
  socket.conn.on("flush", () => {
    tcpSocket.cork()
    nextTick(() => tcpSocket.uncork())
  })
}

export function acceptConnections(
  io: SocketServer,
  registry: ConnectionRegistry,
  context: RelayContext,
): void {
  const { telemetry } = context

  io.use((socket, next) => {
    authenticateSocket(socket, context).then(
      () => next(),
      (error: unknown) => {
        const refusal = telemetry.recordRefusal(error, "handshake")
        next(Object.assign(new Error(refusal.code), { data: refusal }))
      },
    )
  })

  io.on("connection", (socket) => {
    coalesceWrites(socket)
    const connection = new DeviceConnection(socket, context)
    registry.addConnection(connection)
    connection.start()
    telemetry.connections.inc()
    socket.on("disconnect", () => telemetry.connections.dec())
  })

  io.on("signal", (relayUserIds, signal) => registry.dispatchSignal(relayUserIds, signal))
}
