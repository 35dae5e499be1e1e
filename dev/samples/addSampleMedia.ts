import { DAY_MS } from "@/core/units"

import { drawLandscape } from "./drawLandscape"
import animation from "./sunrise.gif"
import clipUrl from "./valley.mp4"
import type { FakeGallery } from "../fakes/FakeGallery"
import { encodeJpeg } from "../preview/services/encodeJpeg"

const PHOTO_COUNT = 16
const CLIP_DURATION_SEC = 6
const LANDSCAPE_SIZE = { width: 1200, height: 900 }
const PORTRAIT_SIZE = { width: 900, height: 1200 }

/** Adds generated photos, a clip and a GIF to the phone's gallery. */
export async function addSampleMedia(gallery: FakeGallery): Promise<void> {
  await gallery.addAsset({ fileName: "sunrise.gif", bytes: await fetchBytes(animation.uri) })
  for (let index = PHOTO_COUNT - 1; index >= 0; index--) {
    const size = index % 3 === 0 ? PORTRAIT_SIZE : LANDSCAPE_SIZE
    await gallery.addAsset({
      fileName: `IMG_${2040 - index}.jpg`,
      takenAt: Date.now() - (index + 1) * 5 * DAY_MS,
      bytes: encodeJpeg(size, (context) => drawLandscape(context, size, index)),
    })
  }
  await gallery.addAsset({
    fileName: "valley.mp4",
    durationSec: CLIP_DURATION_SEC,
    bytes: await fetchBytes(clipUrl),
  })
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url)
  return new Uint8Array(await response.arrayBuffer())
}
