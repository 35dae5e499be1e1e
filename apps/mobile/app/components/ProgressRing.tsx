import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { useTheme } from "@/theme/context"

const CIRCLE = { cx: 50, cy: 50, r: 47, fill: "none", strokeWidth: 5.5 }
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r

interface ProgressRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  fraction: number
  size: number
  color: string
  children?: ReactNode
}

export function ProgressRing({ fraction, size, color, children }: ProgressRingProps): ReactElement {
  const { colors } = useTheme()

  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...CIRCLE} stroke={colors.border} />
        <Circle
          {...CIRCLE}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
})
