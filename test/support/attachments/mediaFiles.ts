export const LOCATION = "+48.8584+002.2945/"
export const SAMPLE_DATA = "picture and sound samples"

type Content = Uint8Array | string | number[]

function joinContent(parts: Content[]): Buffer {
  return Buffer.concat(
    parts.map((part) =>
      typeof part === "string" ? Buffer.from(part, "latin1") : Buffer.from(part),
    ),
  )
}

export function buildBox(type: string, ...content: Content[]): Buffer {
  const box = joinContent([Buffer.alloc(4), type, ...content])
  box.writeUInt32BE(box.length)
  return box
}

/** A box whose size is in the 64-bit field. */
export function buildLargeBox(type: string, ...content: Content[]): Buffer {
  const box = joinContent([[0, 0, 0, 1], type, Buffer.alloc(8), ...content])
  box.writeBigUInt64BE(BigInt(box.length), 8)
  return box
}

/** An MP4's box structure, with `extraBoxes` added to the parents that they name. */
export function buildMp4(extraBoxes: { root?: Buffer; moov?: Buffer; trak?: Buffer } = {}): Buffer {
  const { root = "", moov = "", trak = "" } = extraBoxes
  const media = buildBox("mdia", buildBox("mdhd", "time scale"), buildBox("minf", "sample tables"))
  const track = buildBox("trak", buildBox("tkhd", "rotation"), trak, media)
  return joinContent([
    buildBox("ftyp", "isom"),
    root,
    buildBox("moov", buildBox("mvhd", "duration"), moov, track),
    buildBox("mdat", SAMPLE_DATA),
  ])
}

export function buildMp4WithLocation(): Buffer {
  return buildMp4({ moov: buildBox("udta", buildBox("©xyz", LOCATION)) })
}

export function buildGifExtension(label: number, ...subBlocks: Content[]): Buffer {
  return joinContent([[0x21, label], ...subBlocks.flatMap((data) => [[data.length], data]), [0]])
}

/** A looping 1×1 GIF with two frames, of which the second has its own color table. */
export function buildGif(extraBlock: Content = ""): Buffer {
  const colorTable = [0, 0, 0, 255, 255, 255]
  const frameDelay = buildGifExtension(0xf9, [0, 10, 0, 0])
  const frameBounds = [0x2c, 0, 0, 0, 0, 1, 0, 1, 0]
  const pixels = [2, 2, 0x44, 0x01, 0]
  return joinContent([
    "GIF89a",
    [1, 0, 1, 0, 0x80, 0, 0, ...colorTable],
    buildGifExtension(0xff, "NETSCAPE2.0", [1, 0, 0]),
    frameDelay,
    [...frameBounds, 0, ...pixels],
    extraBlock,
    frameDelay,
    [...frameBounds, 0x80, ...colorTable, ...pixels],
    [0x3b],
  ])
}
