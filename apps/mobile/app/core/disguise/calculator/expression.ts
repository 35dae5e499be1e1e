import { Decimal } from "decimal.js"

export type Operator = "add" | "subtract" | "multiply" | "divide"

/** A number and the operator before it. The first term of an expression is added to zero. */
export interface Term {
  operator: Operator
  /** As typed, with any leading zeros. It is `""` or `"-"` until the first digit. */
  text: string
  isPercent: boolean
  /** True when `text` is an earlier result rather than typed digits. */
  isComputed: boolean
}

export type Outcome = { status: "value"; value: string } | { status: "divisionByZero" | "overflow" }

const PreciseDecimal = Decimal.clone({ precision: 50, maxE: 999, minE: -999 })
/** A sum this much smaller than its operands is rounding error, as in 1 ÷ 3 × 3 − 1. */
const RELATIVE_EPSILON = "1e-45"

export function hasDigits({ text }: Term): boolean {
  return /\d/.test(text)
}

export function isMultiplicative({ operator }: Term): boolean {
  return operator === "multiply" || operator === "divide"
}

/** Multiplies and divides before it adds and subtracts. Every term must have digits. */
export function evaluateTerms(terms: Term[]): Outcome {
  let sum = new PreciseDecimal(0)
  let product = new PreciseDecimal(0)

  for (const [index, term] of terms.entries()) {
    const operand = new PreciseDecimal(term.text).dividedBy(term.isPercent ? 100 : 1)
    if (term.operator === "multiply") {
      product = product.times(operand)
    } else if (term.operator === "divide") {
      if (operand.isZero()) return { status: "divisionByZero" }
      product = product.dividedBy(operand)
    } else {
      sum = addDecimals(sum, product)
      const amount = isPercentOfSum(terms, index) ? sum.times(operand) : operand
      product = term.operator === "subtract" ? amount.negated() : amount
    }
  }

  const total = addDecimals(sum, product)
  return total.isFinite() ? { status: "value", value: total.toString() } : { status: "overflow" }
}

/** 200 + 10% is 220, but in 200 + 10% × 50 the percentage belongs to the product. */
function isPercentOfSum(terms: Term[], index: number): boolean {
  const nextTerm = terms[index + 1]
  const startsProduct = nextTerm !== undefined && isMultiplicative(nextTerm)
  return index > 0 && terms[index]?.isPercent === true && !startsProduct
}

function addDecimals(first: Decimal, second: Decimal): Decimal {
  const sum = first.plus(second)
  return sum.abs().lessThan(first.abs().times(RELATIVE_EPSILON)) ? new PreciseDecimal(0) : sum
}
