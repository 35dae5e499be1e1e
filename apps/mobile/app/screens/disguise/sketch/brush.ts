import type { PenColor, Stroke } from "@/core/disguise/sketches"

export const BRUSH_SIZES = ["thin", "medium", "thick"] as const

export interface Brush {
  color: PenColor
  size: (typeof BRUSH_SIZES)[number]
  isEraser: boolean
}

export type StrokeStyle = Omit<Stroke, "path">

const PEN_WIDTHS: Record<Brush["size"], number> = { thin: 2, medium: 5, thick: 12 }
const ERASER_WIDTHS: Record<Brush["size"], number> = { thin: 12, medium: 26, thick: 52 }

export const INITIAL_BRUSH: Brush = { color: "ink", size: "medium", isEraser: false }

export function getStrokeStyle({ color, size, isEraser }: Brush): StrokeStyle {
  return isEraser
    ? { color: "paper", width: ERASER_WIDTHS[size] }
    : { color, width: PEN_WIDTHS[size] }
}
