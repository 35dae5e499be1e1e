import { z } from "zod"

import type { RecordType } from "./RecordStore"

export const PEN_COLORS = ["ink", "red", "orange", "green", "blue", "purple"] as const

/** Closer samples are jitter, and would only lengthen the path. */
const MIN_POINT_DISTANCE = 2

/** Colors are stored by name, so that a sketch suits both themes. The eraser draws in `paper`. */
const strokeSchema = z.object({
  color: z.enum([...PEN_COLORS, "paper"]),
  width: z.number(),
  /** SVG path data, in points from the page's top left corner. */
  path: z.string(),
})

const sketchSchema = z.object({
  id: z.string(),
  strokes: z.array(strokeSchema),
  pageSize: z.object({ width: z.number(), height: z.number() }),
  updatedAt: z.number(),
})

export type PenColor = (typeof PEN_COLORS)[number]
export type Stroke = z.output<typeof strokeSchema>
export type Sketch = z.output<typeof sketchSchema>
export type Size = Sketch["pageSize"]

export const sketchRecordType: RecordType<Sketch> = {
  keyPrefix: "sketches/",
  schema: sketchSchema,
  isBlank: ({ strokes }) => strokes.every(({ color }) => color === "paper"),
}

interface Point {
  x: number
  y: number
}

/** A stroke that is still being drawn. Its curves end halfway to `lastPoint`. */
export interface OpenPath {
  curves: string
  lastPoint: Point
}

export function sortSketches(sketches: Sketch[]): Sketch[] {
  return [...sketches].sort((first, second) => second.updatedAt - first.updatedAt)
}

/** Returns the page area that `canvas` shows. It zooms out for a page from a larger window. */
export function fitPage(page: Size, canvas: Size): Size {
  const scale = Math.max(1, page.width / canvas.width, page.height / canvas.height)
  return { width: canvas.width * scale, height: canvas.height * scale }
}

/** The short first segment makes a tap draw a dot. */
export function startPath({ x, y }: Point): OpenPath {
  return { curves: `M${formatPoint({ x, y })}h0.1`, lastPoint: { x, y } }
}

/** Joins the midpoints of the samples with quadratic curves, which leaves no corners. */
export function extendPath(path: OpenPath, { x, y }: Point): OpenPath {
  const { curves, lastPoint } = path
  if (Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_POINT_DISTANCE) return path
  const midpoint = { x: (lastPoint.x + x) / 2, y: (lastPoint.y + y) / 2 }
  const curve = `Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`
  return { curves: curves + curve, lastPoint: { x, y } }
}

export function finishPath({ curves, lastPoint }: OpenPath): string {
  return `${curves}L${formatPoint(lastPoint)}`
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`
}
