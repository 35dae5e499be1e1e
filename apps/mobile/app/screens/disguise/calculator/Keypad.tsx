import type { LucideIcon } from "lucide-react-native"
import Delete from "lucide-react-native/icons/delete"
import Diff from "lucide-react-native/icons/diff"
import Divide from "lucide-react-native/icons/divide"
import Equal from "lucide-react-native/icons/equal"
import Minus from "lucide-react-native/icons/minus"
import Percent from "lucide-react-native/icons/percent"
import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import type { CalculatorKey, Digit } from "@/core/disguise/calculator/calculatorState"

import { SystemPressable } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"
import { operatorKeyColors, type Palette } from "../palette"
import { usePalette, usePaletteStyles } from "../usePalette"

/** The height, as a share of the width, at which the keys are circles. */
export const KEYPAD_HEIGHT_RATIO = 1.26

const KEY_GAP = 10

const ROWS: CalculatorKey[][] = [
  ["clear", "backspace", "percent", "divide"],
  ["7", "8", "9", "multiply"],
  ["4", "5", "6", "subtract"],
  ["1", "2", "3", "add"],
  ["sign", "0", "point", "equals"],
]

const SYMBOL_COLORS = {
  digit: "primaryText",
  command: "primaryText",
  operator: "tint",
  equals: "onAccent",
} as const

interface KeyAppearance {
  variant: keyof typeof SYMBOL_COLORS
  symbol: LucideIcon | string
}

const APPEARANCES: Record<Exclude<CalculatorKey, Digit>, KeyAppearance> = {
  clear: { variant: "command", symbol: "AC" },
  backspace: { variant: "command", symbol: Delete },
  percent: { variant: "command", symbol: Percent },
  divide: { variant: "operator", symbol: Divide },
  multiply: { variant: "operator", symbol: X },
  subtract: { variant: "operator", symbol: Minus },
  add: { variant: "operator", symbol: Plus },
  sign: { variant: "digit", symbol: Diff },
  point: { variant: "digit", symbol: "." },
  equals: { variant: "equals", symbol: Equal },
}

export function Keypad({ onPress }: { onPress: (key: CalculatorKey) => void }): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const { t } = useTranslation()

  function describeKey(key: CalculatorKey): Omit<KeyProps, "onPress"> {
    if (isDigit(key)) return { variant: "digit", symbol: key, label: key }
    return { ...APPEARANCES[key], label: t(`disguise.calculator.keys.${key}`) }
  }

  return (
    <View style={styles.keypad}>
      {ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <Key key={key} {...describeKey(key)} onPress={() => onPress(key)} />
          ))}
        </View>
      ))}
    </View>
  )
}

function isDigit(key: CalculatorKey): key is Digit {
  return /^\d$/.test(key)
}

interface KeyProps extends KeyAppearance {
  label: string
  onPress: () => void
}

function Key({ variant, symbol: KeySymbol, label, onPress }: KeyProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const palette = usePalette()
  const color = SYMBOL_COLORS[variant]
  const fontSize = variant === "command" ? 25 : 31

  return (
    <SystemPressable
      aria-label={label}
      hitSlop={KEY_GAP / 2}
      onPress={onPress}
      style={[styles.key, styles[variant]]}
    >
      {typeof KeySymbol === "string" ? (
        <SystemText allowFontScaling={false} color={color} style={{ fontSize }}>
          {KeySymbol}
        </SystemText>
      ) : (
        <KeySymbol color={palette[color]} size={27} />
      )}
    </SystemPressable>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    keypad: { flex: 1, gap: KEY_GAP },
    row: { flex: 1, flexDirection: "row", gap: KEY_GAP },
    key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 999 },
    digit: { backgroundColor: palette.surface },
    command: { backgroundColor: palette.fill },
    operator: { backgroundColor: operatorKeyColors[palette.scheme] },
    equals: { backgroundColor: palette.accent },
  })
