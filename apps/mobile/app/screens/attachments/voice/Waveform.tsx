import { memo, type ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

export const BAR_SPACING = 5
const BAR_WIDTH = 3
const HEIGHT = 26
const DIMMED_OPACITY = 0.55

interface WaveformProps {
  /** One level from 0 to 1 for each bar. */
  levels: number[]
  color: string
  /** The bars after these are dimmed. */
  highlightedBarCount?: number
  dimmedColor?: string
}

export const Waveform = memo(function Waveform({
  levels,
  color,
  highlightedBarCount = levels.length,
  dimmedColor,
}: WaveformProps): ReactElement {
  const bars = levels.map(createBarPath)
  const strokeProps = { strokeWidth: BAR_WIDTH, strokeLinecap: "round" } as const

  return (
    <Svg width={levels.length * BAR_SPACING} height={HEIGHT}>
      <Path
        d={bars.slice(highlightedBarCount).join("")}
        stroke={dimmedColor}
        strokeOpacity={DIMMED_OPACITY}
        {...strokeProps}
      />
      <Path d={bars.slice(0, highlightedBarCount).join("")} stroke={color} {...strokeProps} />
    </Svg>
  )
})

/** Squaring undoes some of the decibel scale's flattening. Silence is drawn as a dot. */
function createBarPath(level: number, barIndex: number): string {
  const length = Math.max(1, Math.round(level ** 2 * (HEIGHT - BAR_WIDTH)))
  return `M${barIndex * BAR_SPACING + BAR_WIDTH / 2} ${(HEIGHT - length) / 2}v${length}`
}
