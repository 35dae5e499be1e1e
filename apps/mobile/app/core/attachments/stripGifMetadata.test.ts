import { buildGif, buildGifExtension, LOCATION } from "@test/support/attachments/mediaFiles"

import { stripGifMetadata } from "./stripGifMetadata"

function stripFile(file: Buffer) {
  return Buffer.concat([...stripGifMetadata(file)])
}

describe("stripGifMetadata", () => {
  it("keeps an animation byte for byte", () => {
    expect(stripFile(buildGif())).toEqual(buildGif())
  })

  it.each([
    ["a comment", buildGif(buildGifExtension(0xfe, LOCATION))],
    ["XMP data", buildGif(buildGifExtension(0xff, "XMP DataXMP", LOCATION))],
    ["data after the trailer", Buffer.concat([buildGif(), Buffer.from(LOCATION)])],
  ])("leaves out %s", (_name, file) => {
    expect(stripFile(file)).toEqual(buildGif())
  })

  it("completes a file that lacks its trailer", () => {
    expect(stripFile(buildGif().subarray(0, -1))).toEqual(buildGif())
  })
})
