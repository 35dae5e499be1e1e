import { act, screen, within } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { Path } from "react-native-svg"

import { launchDisguise } from "@test/support/disguise/renderDisguise"
import { pressButton, pressControl } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"

import { palettes, strokeColors } from "../palette"

async function drawStroke(): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("sketch-gesture"), [
      { state: State.BEGAN, x: 10, y: 10 },
      { state: State.ACTIVE, x: 20, y: 30 },
      { x: 60, y: 40 },
    ]),
  )
}

function listStrokes() {
  return within(screen.getByLabelText("Drawing area"))
    .UNSAFE_queryAllByType(Path)
    .map(({ props }) => props)
    .filter(({ d }) => d.startsWith("M10.0 10.0"))
}

async function launchWithStroke() {
  const device = await launchDisguise("sketch")
  await drawStroke()
  return device
}

describe("Sketch pad", () => {
  it.each([
    ["Red", { stroke: strokeColors.light.red }],
    ["Thick", { strokeWidth: 12 }],
    ["Eraser", { stroke: palettes.sketch.light.background }],
  ])("draws with the %s option", async (name, expectedProps) => {
    await launchDisguise("sketch")

    await pressControl("radio", name)
    await drawStroke()

    expect(listStrokes()).toMatchObject([expectedProps])
  })

  it.each([
    [["Undo"], 0],
    [["Undo", "Redo"], 1],
    [["Clear page"], 0],
    [["Clear page", "Undo"], 1],
    [["Sketches", "New sketch"], 0],
    [["Sketches", "New sketch", "Sketches", /^Sketch from/], 1],
    [["Sketches", "Delete sketch", "Back"], 0],
  ])("after one stroke and %s shows %i strokes", async (buttonNames, expectedCount) => {
    await launchWithStroke()

    for (const name of buttonNames) await pressButton(name)

    expect(listStrokes()).toHaveLength(expectedCount)
  })

  it("cannot redo after a new stroke", async () => {
    await launchWithStroke()
    await pressButton("Undo")

    await drawStroke()

    expect(screen.getByRole("button", { name: "Redo" })).toBeDisabled()
  })

  it("reopens the last sketch after a relaunch", async () => {
    const device = await launchWithStroke()

    await launchApp(device)

    expect(listStrokes()).toHaveLength(1)
  })
})
