import { ArchiveDirectory } from "./ArchiveDirectory"

describe("ArchiveDirectory", () => {
  it.each([
    [
      ["a.jpg", "a.jpg", "A.JPG"],
      ["a.jpg", "a (2).jpg", "A (3).JPG"],
    ],
    [
      ["a (2).jpg", "a.jpg", "a.jpg"],
      ["a (2).jpg", "a.jpg", "a (3).jpg"],
    ],
    [
      ["a.jpg", "a.jpg", "a (2).jpg"],
      ["a.jpg", "a (2).jpg", "a (2) (2).jpg"],
    ],
    [
      ["\u00e9.jpg", "e\u0301.jpg"],
      ["\u00e9.jpg", "\u00e9 (2).jpg"],
    ],
    [
      ["2024/25", "2024:25"],
      ["2024_25", "2024_25 (2)"],
    ],
  ])("allocates distinct paths for %j", (names, expectedNames) => {
    const directory = new ArchiveDirectory("Albums")

    expect(names.map((name) => directory.allocatePath(name))).toEqual(
      expectedNames.map((name) => `Albums/${name}`),
    )
  })
})
