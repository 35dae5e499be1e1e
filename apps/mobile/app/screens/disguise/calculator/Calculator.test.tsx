import { screen, within } from "@testing-library/react-native"
import { StyleSheet } from "react-native"

import {
  getCalculatorDisplay,
  launchDisguise,
  pressCalculatorKeys,
} from "@test/support/disguise/renderDisguise"
import { pressButton } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"

function getDisplayFontSize(): number {
  return StyleSheet.flatten(within(getCalculatorDisplay()).getByText(/\d/).props.style).fontSize
}

describe("Calculator", () => {
  it("shrinks the display for a long number", async () => {
    await launchDisguise("calculator")
    const initialFontSize = getDisplayFontSize()

    pressCalculatorKeys("123456789012")

    expect(getDisplayFontSize()).toBeLessThan(initialFontSize)
  })

  it("shows the running result before =", async () => {
    await launchDisguise("calculator")

    pressCalculatorKeys("6*7+")

    expect(screen.getByText("= 42")).toBeOnTheScreen()
  })

  it("uses a result from before a relaunch in a new calculation", async () => {
    const device = await launchDisguise("calculator")
    pressCalculatorKeys("6*7=")
    await launchApp(device)

    pressCalculatorKeys("8+")
    await pressButton("History")
    await pressButton("6 × 7 = 42")
    pressCalculatorKeys("=")

    expect(getCalculatorDisplay()).toHaveTextContent("50")
  })

  it("clears the history", async () => {
    await launchDisguise("calculator")
    pressCalculatorKeys("6*7=")

    await pressButton("History")
    await pressButton("Clear history")

    expect(screen.getByText("No history")).toBeOnTheScreen()
  })
})
