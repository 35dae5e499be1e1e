import type { CalculatorKey, Digit } from "@/core/disguise/calculator/calculatorState"
import { disguise } from "@/i18n/en/disguise"

const KEYS_BY_SYMBOL: Record<string, Exclude<CalculatorKey, Digit> | undefined> = {
  "+": "add",
  "-": "subtract",
  "*": "multiply",
  "/": "divide",
  "=": "equals",
  "%": "percent",
  ".": "point",
  "±": "sign",
  "⌫": "backspace",
  C: "clear",
}

/** Converts a sequence such as `12+3=` to keys. */
export function listKeys(symbols: string): CalculatorKey[] {
  return [...symbols].map((symbol) => KEYS_BY_SYMBOL[symbol] ?? (symbol as Digit))
}

export function listKeyLabels(symbols: string): string[] {
  const labels: Partial<Record<CalculatorKey, string>> = disguise.calculator.keys
  return listKeys(symbols).map((key) => labels[key] ?? key)
}
