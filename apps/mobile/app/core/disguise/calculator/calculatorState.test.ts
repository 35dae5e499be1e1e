import fc from "fast-check"

import { listKeys } from "@test/support/disguise/calculatorKeys"

import { applyKey, getTypedPin, INITIAL_STATE, insertValue } from "./calculatorState"
import { formatExpression, formatValue } from "./formatExpression"
import { addCalculation, EMPTY_HISTORY } from "./history"

function pressKeys(symbols: string, state = INITIAL_STATE) {
  return listKeys(symbols).reduce(applyKey, state)
}

function getDisplayText(symbols: string): string {
  const state = pressKeys(symbols)
  if (!state.outcome) return formatExpression(state)
  return state.outcome.status === "value" ? formatValue(state.outcome.value) : state.outcome.status
}

const DISPLAY_CASES = {
  "operator precedence": [
    ["2+3*4=", "14"],
    ["10-6/2=", "7"],
    ["8/4*2=", "4"],
    ["10-3-2=", "5"],
    ["2*3-4*5=", "−14"],
  ],
  "decimal arithmetic": [
    [".1+.2=", "0.3"],
    ["1.1*1.1=", "1.21"],
    ["2/3=", "0.6666666667"],
    ["1/3*3=", "1"],
    ["1/3=*3=-1=", "0"],
    ["10000000000/3=", "3,333,333,333.33"],
  ],
  percent: [
    ["50%=", "0.5"],
    ["200+10%=", "220"],
    ["80-25%=", "60"],
    ["200*10%=", "20"],
    ["200+10%*50=", "205"],
    ["20%50=", "10"],
  ],
  sign: [
    ["5±", "−5"],
    ["5±±", "5"],
    ["±5+2=", "−3"],
    ["6*-2=", "−12"],
    ["2+3=±", "−5"],
    ["0±=", "0"],
  ],
  backspace: [
    ["123⌫", "12"],
    ["12+⌫", "12"],
    ["12+3⌫⌫⌫", "1"],
    ["5%⌫", "5"],
    ["1⌫⌫", "0"],
    ["12+34=⌫", "12 + 3"],
  ],
  "repeated equals": [
    ["2+3===", "11"],
    ["2*2===", "16"],
    ["100+10%==", "121"],
    ["7==", "7"],
  ],
  entry: [
    ["1234567.8900", "1,234,567.8900"],
    ["007", "7"],
    ["000", "0"],
    [".5.5", "0.55"],
    ["5+*2", "5 × 2"],
    ["5+=", "5"],
    ["2+2=7", "7"],
    ["2+2C", "0"],
    ["1234567890123456", "123,456,789,012,345"],
  ],
  magnitude: [
    ["999999999999998+1=", "999,999,999,999,999"],
    ["999999999999999+1=", "1e15"],
    ["123456789012*987654321=", "1.219326311e20"],
    ["1/8000000=", "0.000000125"],
    ["1/400000000000=", "2.5e−12"],
    [`9*999999999999999${"=".repeat(70)}`, "overflow"],
  ],
  "division by zero": [
    ["5/0=", "divisionByZero"],
    ["0/0=", "divisionByZero"],
    ["5/0=3+4=", "7"],
  ],
}

describe.each(Object.entries(DISPLAY_CASES))("%s", (_topic, cases) => {
  it.each(cases)("displays %s as %s", (symbols, expected) => {
    expect(getDisplayText(symbols)).toBe(expected)
  })
})

it("displays a number or a named error after any sequence of keys", () => {
  const sequences = fc.array(fc.constantFrom(..."0019+-*/==%.±⌫"), { maxLength: 40, size: "max" })

  fc.assert(
    fc.property(sequences, (symbols) => {
      expect(getDisplayText(symbols.join(""))).toMatch(/^([\d,.e%+−×÷ ]+|divisionByZero|overflow)$/)
    }),
    { seed: 1, numRuns: 1000 },
  )
})

describe("getTypedPin", () => {
  it.each([
    ["4826", "4826"],
    ["0042", "0042"],
    ["00000000", "00000000"],
    ["48267⌫", "4826"],
    ["2+2=4826", "4826"],
    ["5/0=4826", "4826"],
  ])("reads %s as the PIN %s", (symbols, expected) => {
    expect(getTypedPin(pressKeys(symbols))).toBe(expected)
  })

  it.each(["482", "123456789", "4826.", "4826±", "4826%", "0+4826", "4800+26=", "4800+26=+⌫"])(
    "reads no PIN from %s",
    (symbols) => {
      expect(getTypedPin(pressKeys(symbols))).toBeNull()
    },
  )

  it("reads no PIN from a value recalled from the history", () => {
    expect(getTypedPin(insertValue(INITIAL_STATE, "4826"))).toBeNull()
  })
})

describe("addCalculation", () => {
  it("records the expression with its value", () => {
    const { calculations } = addCalculation(EMPTY_HISTORY, pressKeys("1240*12+85="))

    expect(calculations).toEqual([{ expression: "1,240 × 12 + 85", value: "14965" }])
  })

  it.each(["4826=", "4826+=", "4826.=", "5/0="])("does not record %s", (symbols) => {
    expect(addCalculation(EMPTY_HISTORY, pressKeys(symbols))).toBe(EMPTY_HISTORY)
  })

  it("keeps the newest 100 calculations", () => {
    const states = Array.from({ length: 101 }, (_, index) => pressKeys(`${index}+0=`))

    const { calculations } = states.reduce(addCalculation, EMPTY_HISTORY)

    expect([calculations.length, calculations.at(-1)?.value]).toEqual([100, "1"])
  })
})
