import { formatBytes, formatDuration } from "./formatQuantity"

describe("formatBytes", () => {
  it.each([
    [0, "0 B"],
    [1023, "1 KB"],
    [812 * 2 ** 20, "812 MB"],
    [1.3 * 2 ** 30, "1.3 GB"],
  ])("formats %d as %s", (sizeBytes, expectedText) => {
    expect(formatBytes(sizeBytes)).toBe(expectedText)
  })
})

describe("formatDuration", () => {
  it.each([
    [24, "0:24"],
    [59.6, "1:00"],
    [3723, "1:02:03"],
  ])("formats %d seconds as %s", (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText)
  })
})
