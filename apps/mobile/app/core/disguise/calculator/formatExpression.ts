import { Decimal } from "decimal.js"

import { type CalculatorState, MAX_DIGIT_COUNT } from "./calculatorState"
import type { Operator, Term } from "./expression"

export const OPERATOR_SYMBOLS: Record<Operator, string> = {
  add: "+",
  subtract: "−",
  multiply: "×",
  divide: "÷",
}

const MIN_FIXED_EXPONENT = -9
const ROUNDED_DIGIT_COUNT = 10

/** Example: `1,240 × 12 + 85`. */
export function formatExpression({ previousTerms, term }: CalculatorState): string {
  const tokens = [...previousTerms, term].flatMap((currentTerm) => [
    OPERATOR_SYMBOLS[currentTerm.operator],
    formatOperand(currentTerm),
  ])
  return tokens.slice(1).join(" ").trim() || "0"
}

/** Examples: `14,965`, `0.3333333333`, `1.5e20`, `2.5e−12`. */
export function formatValue(value: string): string {
  const decimal = new Decimal(value)
  const { e: exponent } = decimal.toSignificantDigits(MAX_DIGIT_COUNT)
  if (exponent >= MAX_DIGIT_COUNT || exponent < MIN_FIXED_EXPONENT) {
    const rounded = decimal.toSignificantDigits(ROUNDED_DIGIT_COUNT)
    return formatDigits(rounded.toExponential().replace("+", ""))
  }
  if (decimal.precision() <= MAX_DIGIT_COUNT) return formatDigits(decimal.toFixed())

  // A rounded result keeps its integer part, and two decimal places where they fit.
  const digitCount = Math.min(MAX_DIGIT_COUNT, Math.max(ROUNDED_DIGIT_COUNT, exponent + 3))
  return formatDigits(decimal.toSignificantDigits(digitCount).toFixed())
}

function formatOperand({ text, isComputed, isPercent }: Term): string {
  return (isComputed ? formatValue(text) : formatDigits(text)) + (isPercent ? "%" : "")
}

/** Works on text, so that a trailing point or zero stays while a number is being typed. */
function formatDigits(text: string): string {
  return text
    .replace(/\d+/, (integer) => integer.replace(/^0+\B/, "").replace(/\B(?=(\d{3})+$)/g, ","))
    .replaceAll("-", OPERATOR_SYMBOLS.subtract)
}
