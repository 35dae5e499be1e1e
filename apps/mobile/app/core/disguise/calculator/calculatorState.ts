import {
  evaluateTerms,
  hasDigits,
  isMultiplicative,
  type Operator,
  type Outcome,
  type Term,
} from "./expression"
import { isValidPin } from "../../auth/pin"

export const MAX_DIGIT_COUNT = 15

export type Digit = "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9"

export type CalculatorKey =
  Digit | Operator | "point" | "percent" | "sign" | "backspace" | "clear" | "equals"

export interface CalculatorState {
  previousTerms: Term[]
  /** The last term, which the keys edit. */
  term: Term
  /** Set by "=", until the next edit. */
  outcome: Outcome | null
}

const EMPTY_TERM: Term = { operator: "add", text: "", isPercent: false, isComputed: false }

export const INITIAL_STATE: CalculatorState = { previousTerms: [], term: EMPTY_TERM, outcome: null }

export function applyKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  switch (key) {
    case "clear":
      return INITIAL_STATE
    case "equals":
      return state.outcome ? repeatLastTerm(state) : evaluateState(state)
    case "backspace":
      return deleteCharacter({ ...state, outcome: null })
    case "percent":
      return togglePercent(continueFromOutcome(state))
    case "sign":
      return toggleSign(continueFromOutcome(state))
    case "add":
    case "subtract":
    case "multiply":
    case "divide":
      return appendOperator(continueFromOutcome(state), key)
    case "point":
      return appendPoint(startNumber(state))
    default:
      return appendDigit(startNumber(state), key)
  }
}

/** Uses a result from the history as the current number. */
export function insertValue(state: CalculatorState, value: string): CalculatorState {
  return updateTerm(startNumber(state), { text: value, isComputed: true })
}

/** Returns the digits if the whole expression is one typed number that could be a PIN. */
export function getTypedPin({ previousTerms, term }: CalculatorState): string | null {
  const isLoneNumber = previousTerms.length === 0 && !term.isPercent && !term.isComputed
  return isLoneNumber && isValidPin(term.text) ? term.text : null
}

function updateTerm(state: CalculatorState, changes: Partial<Term>): CalculatorState {
  return { ...state, term: { ...state.term, ...changes } }
}

function continueFromOutcome(state: CalculatorState): CalculatorState {
  if (!state.outcome) return state
  if (state.outcome.status !== "value") return INITIAL_STATE
  return insertValue(INITIAL_STATE, state.outcome.value)
}

/** Returns a state whose last term accepts digits. */
function startNumber(state: CalculatorState): CalculatorState {
  if (state.outcome) return INITIAL_STATE
  if (state.term.isPercent) return appendOperator(state, "multiply")
  return state.term.isComputed ? updateTerm(state, { text: "", isComputed: false }) : state
}

function appendDigit(state: CalculatorState, digit: Digit): CalculatorState {
  const { text } = state.term
  const digitCount = text.replace(/^-?0*|\./g, "").length
  return digitCount < MAX_DIGIT_COUNT ? updateTerm(state, { text: text + digit }) : state
}

function appendPoint(state: CalculatorState): CalculatorState {
  const { term } = state
  if (term.text.includes(".")) return state
  return updateTerm(state, { text: term.text + (hasDigits(term) ? "." : "0.") })
}

function appendOperator(state: CalculatorState, operator: Operator): CalculatorState {
  const { previousTerms, term } = state
  if (operator === "subtract" && term.text === "" && isMultiplicative(term))
    return toggleSign(state)
  if (previousTerms.length > 0 && !hasDigits(term)) return updateTerm(state, { operator, text: "" })

  const completedTerm = hasDigits(term) ? term : { ...term, text: "0" }
  return {
    previousTerms: [...previousTerms, completedTerm],
    term: { ...EMPTY_TERM, operator },
    outcome: null,
  }
}

function togglePercent(state: CalculatorState): CalculatorState {
  return hasDigits(state.term) ? updateTerm(state, { isPercent: !state.term.isPercent }) : state
}

function toggleSign(state: CalculatorState): CalculatorState {
  const { text } = state.term
  return updateTerm(state, { text: text.startsWith("-") ? text.slice(1) : `-${text}` })
}

function deleteCharacter(state: CalculatorState): CalculatorState {
  const { text, isPercent, isComputed } = state.term
  if (isPercent) return togglePercent(state)
  if (text === "") return deleteLastTerm(state)
  return updateTerm(state, { text: isComputed ? "" : text.slice(0, -1), isComputed: false })
}

function deleteLastTerm({ previousTerms }: CalculatorState): CalculatorState {
  const term = previousTerms.at(-1) ?? EMPTY_TERM
  return { previousTerms: previousTerms.slice(0, -1), term, outcome: null }
}

/** Ignores a trailing operator. */
function evaluateState(state: CalculatorState): CalculatorState {
  const { previousTerms, term } = hasDigits(state.term) ? state : deleteLastTerm(state)
  if (!hasDigits(term)) return INITIAL_STATE
  return { previousTerms, term, outcome: evaluateTerms([...previousTerms, term]) }
}

function repeatLastTerm(state: CalculatorState): CalculatorState {
  if (state.outcome?.status !== "value" || state.previousTerms.length === 0) return state
  return evaluateState({ ...state, previousTerms: [continueFromOutcome(state).term] })
}
