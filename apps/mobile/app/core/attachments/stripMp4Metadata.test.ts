import {
  buildBox,
  buildLargeBox,
  buildMp4,
  buildMp4WithLocation,
  LOCATION,
  SAMPLE_DATA,
} from "@test/support/attachments/mediaFiles"

import { stripMp4Metadata } from "./stripMp4Metadata"
import { UnreadableMediaError } from "./UnreadableMediaError"
import { collectBytes, createByteSource } from "../crypto/byteStream"
import { CHUNK_BYTES } from "../crypto/encryptedStream"

function streamStrippedFile(file: Buffer) {
  return stripMp4Metadata(createByteSource([file]), file.length)
}

async function stripFile(file: Buffer) {
  return Buffer.from(await collectBytes(streamStrippedFile(file)))
}

describe("stripMp4Metadata", () => {
  it.each([
    ["Android's udta box", { moov: buildBox("udta", buildBox("©xyz", LOCATION)) }],
    ["a 3GPP loci box", { moov: buildBox("udta", buildBox("loci", LOCATION)) }],
    ["Apple's meta box", { moov: buildBox("meta", buildBox("ilst", LOCATION)) }],
    ["a track's own udta box", { trak: buildBox("udta", LOCATION) }],
    ["an XMP uuid box", { root: buildBox("uuid", LOCATION) }],
    ["a vendor's own box", { moov: buildBox("gps ", LOCATION) }],
    ["a free box that an editor left behind", { root: buildBox("free", LOCATION) }],
    ["a box with a 64-bit size", { moov: buildLargeBox("udta", LOCATION) }],
  ])("erases a location in %s", async (_name, extraBoxes) => {
    const output = await stripFile(buildMp4(extraBoxes))

    expect(output.includes(LOCATION)).toBe(false)
  })

  it("replaces an erased box with a zeroed free box, so that no offset moves", async () => {
    const output = await stripFile(buildMp4({ moov: buildBox("udta", LOCATION) }))

    expect(output).toEqual(buildMp4({ moov: buildBox("free", Buffer.alloc(LOCATION.length)) }))
  })

  it.each([
    ["no metadata", buildMp4()],
    ["samples under a 64-bit size", buildMp4({ root: buildLargeBox("mdat", SAMPLE_DATA) })],
    ["samples that look like a box", buildMp4({ root: buildBox("mdat", buildBox("udta", "x")) })],
    ["a last box of size 0", Buffer.concat([buildMp4(), Buffer.from("\0\0\0\0mdat samples")])],
  ])("leaves a file with %s unchanged", async (_name, file) => {
    expect(await stripFile(file)).toEqual(file)
  })

  it("holds at most one chunk of a large box", async () => {
    const file = buildMp4({ root: buildBox("mdat", Buffer.alloc(3.5 * CHUNK_BYTES)) })

    const chunkSizes = []
    for await (const chunk of streamStrippedFile(file)) chunkSizes.push(chunk.length)

    expect(Math.max(...chunkSizes)).toBe(CHUNK_BYTES)
  })

  it.each([
    ["a truncated file", buildMp4WithLocation().subarray(0, -3)],
    ["a box smaller than its header", Buffer.from("\0\0\0\x04moov")],
    ["another container format", Buffer.from("\x1aE\xdf\xa3 Matroska", "latin1")],
  ])("rejects %s instead of passing it on", async (_name, file) => {
    await expect(stripFile(file)).rejects.toThrow(UnreadableMediaError)
  })
})
