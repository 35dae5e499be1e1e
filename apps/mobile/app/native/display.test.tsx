import { allowScreenCaptureAsync } from "expo-screen-capture"

import { nativeDisplay } from "./display"

jest.mock("expo-screen-capture")

beforeEach(async () => {
  await nativeDisplay.setCaptureBlocked(true)
  jest.clearAllMocks()
})

describe("nativeDisplay.setCaptureBlocked", () => {
  it("allows capture once a frame is on screen", async () => {
    await nativeDisplay.setCaptureBlocked(false)

    expect(allowScreenCaptureAsync).toHaveBeenCalled()
  })

  it("never allows capture when a block follows before the next frame", async () => {
    const allowing = nativeDisplay.setCaptureBlocked(false)

    await nativeDisplay.setCaptureBlocked(true)
    await allowing

    expect(allowScreenCaptureAsync).not.toHaveBeenCalled()
  })
})
