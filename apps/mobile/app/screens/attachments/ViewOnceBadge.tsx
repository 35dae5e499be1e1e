import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { Text } from "@/components/Text"

const STROKE_WIDTH = 2
const DASH_COUNT = 12
const LARGE_BADGE_SIZE = 32

interface ViewOnceBadgeProps {
  size: number
  color: string
  isOpened?: boolean
}

/** The mark of view-once media: a 1 in a dashed ring. */
export function ViewOnceBadge({ size, color, isOpened }: ViewOnceBadgeProps): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2
  const dashLength = (Math.PI * radius) / DASH_COUNT

  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={[1.25 * dashLength, 0.75 * dashLength]}
        />
      </Svg>
      {isOpened ? (
        <Check color={color} size={0.45 * size} strokeWidth={2.5} />
      ) : (
        <Text
          variant={size < LARGE_BADGE_SIZE ? "small" : "button"}
          allowFontScaling={false}
          style={{ color }}
        >
          1
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ badge: { alignItems: "center", justifyContent: "center" } })
