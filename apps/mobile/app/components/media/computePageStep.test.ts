import { computePageStep } from "./computePageStep"

describe("computePageStep", () => {
  it.each([
    ["advances for an unhurried swipe to the left", -90, 0, -400, 1],
    ["goes back for an unhurried swipe to the right", 90, 0, 400, -1],
    ["ignores a short drag that stopped", -90, 0, 0, 0],
    ["ignores a drag that was reversed", -150, 0, 400, 0],
    ["ignores a vertical drag", -90, 200, -400, 0],
    ["leaves a drag past the middle to the gallery", -250, 0, -400, 0],
  ])("%s", (_title, translationX, translationY, velocityX, expectedStep) => {
    expect(computePageStep({ translationX, translationY, velocityX }, 400)).toBe(expectedStep)
  })
})
