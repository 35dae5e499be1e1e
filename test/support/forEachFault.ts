import { runCleanups } from "./cleanup"
import type { FaultKind } from "./FaultInjector"
import type { TestDevice } from "./TestDevice"

export const FAULT_KINDS: FaultKind[] = ["kill", "fail"]

interface FaultScenario {
  device: TestDevice
  runOperation: () => Promise<unknown>
  /** Asserts the invariant, usually after `device.relaunchAndUnlock()`. */
  verifyState: () => Promise<void>
}

/** Repeats a scenario on a new phone once per write that it makes, interrupting that write. */
export async function forEachFault(
  kind: FaultKind,
  createScenario: () => Promise<FaultScenario>,
): Promise<void> {
  for (let writeIndex = 0; ; writeIndex++) {
    const { device, runOperation, verifyState } = await createScenario()
    const { faults } = device
    faults.scheduleFault(kind, writeIndex)
    const [result] = await Promise.allSettled([runOperation()])
    faults.cancelFault()
    if (!faults.hasFired && result.status === "rejected") throw result.reason
    if (!faults.hasFired && writeIndex === 0) throw new Error("runOperation made no write")

    await verifyState().catch((cause: Error) => {
      throw new Error(`After a "${kind}" fault at writeIndex=${writeIndex}: ${cause.message}`, {
        cause,
      })
    })
    await runCleanups()
    if (!faults.hasFired) return
  }
}
