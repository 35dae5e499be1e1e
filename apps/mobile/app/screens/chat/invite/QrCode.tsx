import { type ReactElement, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { encode } from "uqr"

import { chatColors } from "../palette"

const SIZE = 200
/** In modules. Scanners need a blank margin around the code. */
const QUIET_ZONE = 3

export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { moduleCount, path } = useMemo(() => encodePath(text), [text])

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={chatColors.qrModule} />
      </Svg>
    </View>
  )
}

/** Returns one SVG path with a unit square for each dark module. */
function encodePath(text: string): { moduleCount: number; path: string } {
  const { data, size } = encode(text, { ecc: "M", border: QUIET_ZONE })
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  )
  return { moduleCount: size, path: squares.join("") }
}

const styles = StyleSheet.create({
  frame: { borderRadius: 20, backgroundColor: chatColors.qrBackground },
})
