import { base64 } from "@scure/base"

import type { ImageSize } from "@/services/mediaProcessor"

export function encodeJpeg(
  size: ImageSize,
  drawPicture: (context: CanvasRenderingContext2D) => void,
): Uint8Array {
  const canvas = Object.assign(document.createElement("canvas"), size)
  const context = canvas.getContext("2d", { willReadFrequently: true })
  if (!context) throw new Error("The canvas has no 2d context")
  context.imageSmoothingQuality = "high"
  drawPicture(context)
  return base64.decode(canvas.toDataURL("image/jpeg", 0.88).replace(/^[^,]*,/, ""))
}
