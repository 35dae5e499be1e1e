import { concurrently } from "concurrently"
import { networkInterfaces } from "node:os"

const RELAY_PORT = 4000
const METRO_PORT = 8081
const PREVIEW_PORT = 8082

/** A phone reaches the relay through this computer's address on the local network. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  return (
    addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost"
  )
}

const relayUrl = `http://${findLanAddress()}:${RELAY_PORT}`

console.log(`
  Browser preview               http://localhost:${PREVIEW_PORT}
  Metro for a development build http://localhost:${METRO_PORT}
  Relay                         http://localhost:${RELAY_PORT} (${relayUrl} from a phone)
`)

const { result } = concurrently(
  [
    { name: "relay", command: "tsx dev/relay/main.ts", env: { PORT: RELAY_PORT } },
    {
      name: "metro",
      cwd: "apps/mobile",
      command: `expo start --offline --dev-client --port ${METRO_PORT}`,
      env: {
        APP_VARIANT: "development",
        EXPO_PUBLIC_RELAY_URL: process.env.EXPO_PUBLIC_RELAY_URL ?? relayUrl,
      },
    },
    { name: "preview", cwd: "dev", command: `expo start --offline --port ${PREVIEW_PORT}` },
  ],
  { killOthersOn: ["failure"] },
)

result.catch(() => {
  process.exitCode = 1
})
