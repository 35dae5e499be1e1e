import { DriveBackupStore } from "@/core/backup/drive/DriveBackupStore"
import type { GoogleParams } from "@/core/backup/drive/googleRequest"
import { SECOND_MS } from "@/core/units"

import { FakeGoogleServer, GOOGLE_GRANT } from "./FakeGoogleServer"
import { registerCleanup } from "../cleanup"
import type { FakeClock } from "../FakeClock"
import { createTestDevice } from "../TestDevice"

/** Creates a phone whose `store` is the real Drive client, talking to a loopback `server`. */
export async function createDriveFixture() {
  const server = new FakeGoogleServer()
  await server.start()
  registerCleanup(() => server.stop())
  const { services } = await createTestDevice()
  const params: GoogleParams = {
    services,
    clientId: GOOGLE_GRANT.clientId,
    tokenUrl: `${server.url}/token`,
    apiUrl: server.url,
  }
  const store = new DriveBackupStore(params, GOOGLE_GRANT.refreshToken)
  return { server, services, params, store, backoffsMs: skipBackoffs(services.clock) }
}

/** Fires each backoff at once and records it. Request timeouts, which are no power of two, wait. */
function skipBackoffs(clock: FakeClock): number[] {
  const backoffsMs: number[] = []
  const scheduleTimeout = clock.scheduleTimeout.bind(clock)
  clock.scheduleTimeout = (callback, delayMs) => {
    if (!Number.isInteger(Math.log2(delayMs / SECOND_MS))) return scheduleTimeout(callback, delayMs)
    backoffsMs.push(delayMs)
    const immediate = setImmediate(callback)
    return () => clearImmediate(immediate)
  }
  return backoffsMs
}
