import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import Svg, { Path } from "react-native-svg"

import type { Size, Stroke } from "@/core/disguise/sketches"

import { strokeColors } from "../palette"
import { usePalette } from "../usePalette"

interface StrokeLayerProps {
  strokes: Stroke[]
  pageSize: Size
}

/** Fills its parent. It is memoized so that finished strokes are not redrawn during a new one. */
export const StrokeLayer = memo(function StrokeLayer({
  strokes,
  pageSize,
}: StrokeLayerProps): ReactElement {
  const colors = strokeColors[usePalette().scheme]

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${pageSize.width} ${pageSize.height}`}
      style={styles.layer}
    >
      {strokes.map(({ path, color, width }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  )
})

const styles = StyleSheet.create({ layer: { position: "absolute", pointerEvents: "none" } })
