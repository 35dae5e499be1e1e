import { once } from "node:events"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"
import { pipeline } from "node:stream"

import { registerCleanup } from "@test/support/cleanup"

const DEFAULT_POSTGRES_PORT = 5432

/** A loopback TCP proxy in front of the test database, which can simulate an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl)
  const clientSockets = new Set<Socket>()
  let isReachable = true

  const server = createServer((socket) => {
    if (!isReachable) return void socket.destroy()
    clientSockets.add(socket)
    const upstream = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname)
    pipeline(socket, upstream, socket, () => clientSockets.delete(socket))
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  function setReachable(value: boolean) {
    isReachable = value
    if (!isReachable) for (const socket of clientSockets) socket.destroy()
  }

  registerCleanup(() => {
    setReachable(false)
    server.close()
  })
  const proxyUrl = new URL(databaseUrl)
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`
  return { url: proxyUrl.href, setReachable }
}
