import { act, renderHook } from "@testing-library/react-native"

import { createVaultFixture } from "@test/support/TestDevice"

import { useJob } from "./useJob"
import { SessionContext } from "./useSession"

async function renderJob() {
  const { device, services } = await createVaultFixture()
  const wrapper = (props) => <SessionContext value={device.session} {...props} />
  return { display: services.display, ...renderHook(() => useJob(), { wrapper }) }
}

describe("useJob", () => {
  it("is running before the wake lock is acquired", async () => {
    const { display, result } = await renderJob()
    jest.spyOn(display, "acquireWakeLock").mockReturnValue(new Promise(jest.fn()))

    act(() => void result.current.runJob(jest.fn()))

    expect(result.current.isRunning).toBe(true)
  })

  it("releases the wake lock when the operation fails", async () => {
    const { display, result } = await renderJob()
    const operation = jest.fn().mockRejectedValue(new Error("Injected failure"))

    await act(() => Promise.allSettled([result.current.runJob(operation)]))

    expect(display.wakeLockCount).toBe(0)
  })

  it("aborts the operation on unmount", async () => {
    const { result, unmount } = await renderJob()
    const operation = jest.fn().mockReturnValue(new Promise(jest.fn()))
    await act(async () => void result.current.runJob(operation))

    unmount()

    expect(operation.mock.lastCall[0].signal.aborted).toBe(true)
  })
})
