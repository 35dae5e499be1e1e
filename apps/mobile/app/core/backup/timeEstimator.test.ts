import { FakeClock } from "@test/support/FakeClock"

import { createTimeEstimator } from "./timeEstimator"

function estimateAfter(elapsedMs: number, completedBytes: number): number | null {
  const clock = new FakeClock()
  const addEstimate = createTimeEstimator(clock)
  clock.advanceTime(60_000)
  addEstimate({ completedBytes: 0, totalBytes: 1000 })
  clock.advanceTime(elapsedMs)
  return addEstimate({ completedBytes, totalBytes: 1000 }).remainingMs
}

describe("createTimeEstimator", () => {
  it("extrapolates the rate since the first report", () => {
    expect(estimateAfter(10_000, 250)).toBe(30_000)
  })

  it.each([
    ["too little time has passed", 500, 250],
    ["nothing has been transferred", 10_000, 0],
  ])("gives no estimate when %s", (_description, elapsedMs, completedBytes) => {
    expect(estimateAfter(elapsedMs, completedBytes)).toBeNull()
  })
})
