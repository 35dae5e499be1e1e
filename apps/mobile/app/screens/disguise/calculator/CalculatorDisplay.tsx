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

interface CalculatorDisplayProps {
  state: CalculatorState
  width: number
}

export function CalculatorDisplay({ state, width }: CalculatorDisplayProps): ReactElement {
  const { t } = useTranslation()
  const { outcome } = state
  const secondaryFontSize = width * 0.075
  const mainFontSize = width * 0.22
  // Reserving both lines keeps the keys still on a short screen.
  const minHeight = (secondaryFontSize + mainFontSize) * LINE_HEIGHT

  function getMainText(): string {
    if (!outcome) return formatExpression(state)
    if (outcome.status === "value") return formatValue(outcome.value)
    return t(`disguise.calculator.errors.${outcome.status}`)
  }

  return (
    <View style={[styles.display, { minHeight }]}>
      <DisplayLine
        text={getSecondaryText(state)}
        color="secondaryText"
        width={width}
        minFontSize={17}
        maxFontSize={secondaryFontSize}
      />
      <View testID="calculator-display" aria-live="polite">
        <DisplayLine
          text={getMainText()}
          color="primaryText"
          width={width}
          minFontSize={24}
          maxFontSize={mainFontSize}
        />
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
  minFontSize: number
  maxFontSize: number
}

/** Shrinks to fit, then scrolls. `adjustsFontSizeToFit` would cut off the newest digits instead. */
function DisplayLine({
  text,
  color,
  width,
  minFontSize,
  maxFontSize,
}: DisplayLineProps): ReactElement {
  const scrollView = useRef<ScrollView>(null)
  const digitCount = text.replace(/[ ,.]/g, "").length
  const relativeWidth = digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH
  const fontSize = Math.max(minFontSize, Math.min(maxFontSize, width / relativeWidth))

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
