import type { ImageSize } from "@/services/mediaProcessor"

/** Zenith, horizon, farthest ridge and nearest ridge. */
const PALETTES = [
  ["#2b2f6b", "#ff9a8b", "#a5628a", "#1a1230"],
  ["#2f86cf", "#e6f1e8", "#8fb2c4", "#143642"],
  ["#f2a55f", "#fdebc4", "#e5a670", "#70321a"],
  ["#86b9b4", "#f3f1da", "#9dc0a5", "#14352a"],
  ["#0b1233", "#3d62a5", "#2c4478", "#070c1f"],
  ["#5b3596", "#ffc4cf", "#b878b4", "#2c1548"],
  ["#0d5c6b", "#c9f2e4", "#5aaeb0", "#062c36"],
  ["#b8402a", "#ffd08a", "#d9794a", "#3a130f"],
] as const
const RIDGE_COUNT = 5
const OCTAVES = [1, 2.1, 4.7, 10.3, 23, 51]

/** Draws a sky, a sun and layered mountains. The same `seed` always gives the same picture. */
export function drawLandscape(
  context: CanvasRenderingContext2D,
  size: ImageSize,
  seed: number,
): void {
  const { width, height } = size
  const [zenith, horizon, farColor, nearColor] = PALETTES[seed % PALETTES.length] ?? PALETTES[0]
  const sky = context.createLinearGradient(0, 0, 0, height * 0.55)
  sky.addColorStop(0, zenith)
  sky.addColorStop(1, horizon)
  context.fillStyle = sky
  context.fillRect(0, 0, width, height)
  drawSun(context, size, seed)

  for (let index = 0; index < RIDGE_COUNT; index++) {
    const nearPercent = (100 * index) / (RIDGE_COUNT - 1)
    context.fillStyle = `color-mix(in oklab, ${farColor}, ${nearColor} ${nearPercent}%)`
    drawRidge(context, size, height * (0.48 + index * 0.105), seed * 17 + index)
  }
}

function drawSun(
  context: CanvasRenderingContext2D,
  { width, height }: ImageSize,
  seed: number,
): void {
  const x = width * (0.25 + 0.5 * getNoise(seed))
  const y = height * (0.2 + 0.18 * getNoise(seed + 0.5))
  const glow = context.createRadialGradient(x, y, 0, x, y, Math.min(width, height) * 0.42)
  glow.addColorStop(0.11, "#fffaf0")
  glow.addColorStop(0.118, "#fffaf070")
  glow.addColorStop(1, "#fffaf000")
  context.fillStyle = glow
  context.fillRect(0, 0, width, height)
}

function drawRidge(
  context: CanvasRenderingContext2D,
  { width, height }: ImageSize,
  baseline: number,
  seed: number,
): void {
  context.beginPath()
  context.moveTo(0, height)
  for (let x = 0; x <= width; x += 4) {
    const waves = OCTAVES.map(
      (octave) => Math.sin((5 * octave * x) / width + 7 * getNoise(seed + octave)) / octave,
    )
    context.lineTo(x, baseline + height * 0.042 * waves.reduce((total, wave) => total + wave))
  }
  context.lineTo(width, height)
  context.fill()
}

/** Returns a repeatable value from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7 + 3) * 4375.85) % 1
}
