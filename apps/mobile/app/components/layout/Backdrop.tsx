import { memo, type ReactElement, useId } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg"

import { fixedColors } from "@/theme/palette"

const GLOW_RADIUS = 330
const DOT_SPACING = 18
const DOT_COUNT_PER_EDGE = 16

/** Two soft glows, and a dot grid that fades out from the top right corner. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const { width, height } = useWindowDimensions()
  const id = useId()
  const gradients = [
    {
      name: "pink",
      x: width,
      y: 20,
      radius: GLOW_RADIUS,
      color: fixedColors.glowPink,
      opacity: 0.2,
    },
    {
      name: "violet",
      x: 0,
      y: height - 100,
      radius: GLOW_RADIUS,
      color: fixedColors.glowViolet,
      opacity: 0.11,
    },
    {
      name: "dots",
      x: width,
      y: 0,
      radius: DOT_SPACING * DOT_COUNT_PER_EDGE,
      color: fixedColors.glowPink,
      opacity: 0.4,
    },
  ]

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          {gradients.map(({ name, x, y, radius, color, opacity }) => (
            <RadialGradient
              key={name}
              id={id + name}
              cx={x}
              cy={y}
              fx={x}
              fy={y}
              r={radius}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Circle cx={width} cy={20} r={GLOW_RADIUS} fill={`url(#${id}pink)`} />
        <Circle cx={0} cy={height - 100} r={GLOW_RADIUS} fill={`url(#${id}violet)`} />
        <Path
          d={createDotPath(width)}
          stroke={`url(#${id}dots)`}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
})

/** Each dot is a very short stroke with round caps, so the whole grid is one shape. */
function createDotPath(width: number): string {
  const offsets = Array.from(
    { length: DOT_COUNT_PER_EDGE },
    (_, index) => (index + 0.5) * DOT_SPACING,
  )
  return offsets.flatMap((y) => offsets.map((x) => `M${width - x} ${y}h0.01`)).join("")
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, pointerEvents: "none" },
})
