import { loadConfig } from "./config"
import { exitWithError } from "./exitWithError"
import { startNode } from "./startNode"

const SHUTDOWN_TIMEOUT_MS = 25_000

/** The listeners stay, because npm forwards a signal that the terminal has already delivered. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve))
}

async function main(): Promise<void> {
  const stopSignal = waitForStopSignal()
  const node = await startNode(loadConfig())
  await stopSignal
  setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)
  await node.stop()
  process.exit(0)
}

main().catch(exitWithError)
