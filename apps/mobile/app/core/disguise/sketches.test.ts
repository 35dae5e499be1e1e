import { extendPath, finishPath, fitPage, startPath } from "./sketches"

describe("stroke paths", () => {
  it("gives a tap a segment, so that it draws a dot", () => {
    expect(finishPath(startPath({ x: 5, y: 8 }))).toBe("M5.0 8.0h0.1L5.0 8.0")
  })

  it("rounds a corner with a curve that ends between the samples", () => {
    const points = [
      { x: 10, y: 0 },
      { x: 10, y: 10 },
    ]

    const path = finishPath(points.reduce(extendPath, startPath({ x: 0, y: 0 })))

    expect(path).toContain("Q10.0 0.0 10.0 5.0L10.0 10.0")
  })

  it("ignores a sample that has hardly moved", () => {
    const path = startPath({ x: 0, y: 0 })

    expect(extendPath(path, { x: 1, y: 1 })).toBe(path)
  })
})

describe("fitPage", () => {
  it.each([
    [
      { width: 400, height: 300 },
      { width: 800, height: 600 },
    ],
    [
      { width: 700, height: 900 },
      { width: 700, height: 900 },
    ],
  ])("shows a whole 400 × 600 page on a canvas of %j", (canvas, expected) => {
    expect(fitPage({ width: 400, height: 600 }, canvas)).toEqual(expected)
  })
})
