import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"

import { applyKey, type CalculatorState } from "@/core/disguise/calculator/calculatorState"
import { formatExpression, formatValue } from "@/core/disguise/calculator/formatExpression"

import { type PaletteColor, SystemText } from "../components/SystemText"

/** Upper bounds for the system fonts' tabular digits and separators, as shares of the font size. */
const DIGIT_WIDTH = 0.62
const SEPARATOR_WIDTH = 0.3
const LINE_HEIGHT = 1.2

/** Font sizes are shares of the display's width. The longest number fits the main line's minimum. */
const MAIN_LINE = { color: "primaryText", minFontRatio: 0.088, maxFontRatio: 0.22 } as const
const SECONDARY_LINE = { color: "secondaryText", minFontRatio: 0.055, maxFontRatio: 0.07 } as const

interface CalculatorDisplayProps {
  state: CalculatorState
  width: number
}

export function CalculatorDisplay({ state, width }: CalculatorDisplayProps): ReactElement {
  const { t } = useTranslation()
  const { outcome } = state
  // Reserving both lines keeps the keys still on a short screen.
  const minHeight = (SECONDARY_LINE.maxFontRatio + MAIN_LINE.maxFontRatio) * width * LINE_HEIGHT

  function getMainText(): string {
    if (!outcome) return formatExpression(state)
    if (outcome.status === "value") return formatValue(outcome.value)
    return t(`disguise.calculator.errors.${outcome.status}`)
  }

  return (
    <View style={[styles.display, { minHeight }]}>
      <DisplayLine text={getSecondaryText(state)} width={width} {...SECONDARY_LINE} />
      <View testID="calculator-display" aria-live="polite">
        <DisplayLine text={getMainText()} width={width} {...MAIN_LINE} />
      </View>
    </View>
  )
}

/** Returns the running result while an expression is being typed, and the expression after "=". */
function getSecondaryText(state: CalculatorState): string {
  const { outcome, previousTerms } = state.outcome ? state : applyKey(state, "equals")
  if (previousTerms.length === 0) return ""
  if (state.outcome) return formatExpression(state)
  return outcome?.status === "value" ? `= ${formatValue(outcome.value)}` : ""
}

interface DisplayLineProps {
  text: string
  color: PaletteColor
  width: number
  minFontRatio: number
  maxFontRatio: number
}

/** Shrinks to fit, then scrolls. `adjustsFontSizeToFit` would cut off the newest digits instead. */
function DisplayLine({
  text,
  color,
  width,
  minFontRatio,
  maxFontRatio,
}: DisplayLineProps): ReactElement {
  const scrollView = useRef<ScrollView>(null)
  const digitCount = text.replace(/[ ,.]/g, "").length
  const relativeWidth = digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH
  const fontSize = width * Math.max(minFontRatio, Math.min(maxFontRatio, 1 / relativeWidth))

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      <SystemText
        allowFontScaling={false}
        selectable
        numberOfLines={1}
        color={color}
        style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
      >
        {text}
      </SystemText>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: "flex-end", marginBottom: 16 },
  line: { flexGrow: 0 },
  lineContent: { flexGrow: 1, alignItems: "flex-end", justifyContent: "flex-end" },
  text: { fontWeight: "300", fontVariant: ["tabular-nums"] },
})
