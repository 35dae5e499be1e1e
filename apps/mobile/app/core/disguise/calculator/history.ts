import { z } from "zod"

import type { CalculatorState } from "./calculatorState"
import { formatExpression } from "./formatExpression"
import type { RecordType } from "../RecordStore"

const MAX_CALCULATION_COUNT = 100

const historySchema = z.object({
  id: z.string(),
  /** Newest first. */
  calculations: z.array(z.object({ expression: z.string(), value: z.string() })),
})

export type CalculatorHistory = z.output<typeof historySchema>

export const EMPTY_HISTORY: CalculatorHistory = { id: "history", calculations: [] }

export const historyRecordType: RecordType<CalculatorHistory> = {
  keyPrefix: "calculator/",
  schema: historySchema,
  isBlank: ({ calculations }) => calculations.length === 0,
}

/** Ignores an error, and a number with no operator, which may be a PIN. */
export function addCalculation(
  history: CalculatorHistory,
  state: CalculatorState,
): CalculatorHistory {
  if (state.outcome?.status !== "value" || state.previousTerms.length === 0) return history
  const calculation = { expression: formatExpression(state), value: state.outcome.value }
  const calculations = [calculation, ...history.calculations].slice(0, MAX_CALCULATION_COUNT)
  return { ...history, calculations }
}
