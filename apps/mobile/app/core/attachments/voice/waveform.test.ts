import { convertDecibelsToLevel, createWaveform, resampleLevels } from "./waveform"

describe("convertDecibelsToLevel", () => {
  it.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])("maps %d dBFS to %d", (levelDb, expectedLevel) => {
    expect(convertDecibelsToLevel(levelDb)).toBe(expectedLevel)
  })
})

describe("resampleLevels", () => {
  it.each([
    { levels: [0, 1, 1, 1], barCount: 2, expected: [0.5, 1] },
    { levels: [0, 1], barCount: 4, expected: [0, 0, 1, 1] },
    { levels: [], barCount: 2, expected: [0, 0] },
  ])("turns $levels into $expected", ({ levels, barCount, expected }) => {
    expect(resampleLevels(levels, barCount)).toEqual(expected)
  })
})

describe("createWaveform", () => {
  it("scales speech to its peak", () => {
    expect(createWaveform([0.25, 0.5], 2)).toEqual([0.5, 1])
  })

  it("keeps a silent recording low", () => {
    expect(createWaveform([0, 0.03], 2)).toEqual([0, 0.1])
  })
})
