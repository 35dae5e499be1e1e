import { memo, type ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

export const BAR_SPACING = 5
const BAR_WIDTH = 3
const HEIGHT = 26

interface WaveformProps {
  /** One level from 0 to 1 for each bar. */
  levels: number[]
  color: string
  highlightedBarCount?: number
  highlightColor?: string
}

export const Waveform = memo(function Waveform({
  levels,
  color,
  highlightedBarCount = 0,
  highlightColor,
}: WaveformProps): ReactElement {
  const bars = levels.map(createBarPath)
  const strokeProps = { strokeWidth: BAR_WIDTH, strokeLinecap: "round" } as const

  return (
    <Svg width={levels.length * BAR_SPACING} height={HEIGHT}>
      <Path d={bars.slice(highlightedBarCount).join("")} stroke={color} {...strokeProps} />
      <Path
        d={bars.slice(0, highlightedBarCount).join("")}
        stroke={highlightColor}
        {...strokeProps}
      />
    </Svg>
  )
})

/** Squaring undoes some of the decibel scale's flattening. Silence is drawn as a dot. */
function createBarPath(level: number, barIndex: number): string {
  const length = Math.max(1, Math.round(level ** 2 * (HEIGHT - BAR_WIDTH)))
  return `M${barIndex * BAR_SPACING + BAR_WIDTH / 2} ${(HEIGHT - length) / 2}v${length}`
}
