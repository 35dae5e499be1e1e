import { sanitizeFileName } from "./fileName"

describe("sanitizeFileName", () => {
  it.each([
    ["IMG_0001.HEIC", "IMG_0001.HEIC"],
    ["写真 1 #2%.jpg", "写真 1 #2%.jpg"],
    ["2024/25", "2024_25"],
    ["..", "_"],
    ["..\\..\\a.jpg", "__.._a.jpg"],
    ["a\nb.jpg", "a_b.jpg"],
    ["CON.jpg", "_CON.jpg"],
    ["", "_"],
  ])("turns %j into %j", (name, expectedName) => {
    expect(sanitizeFileName(name)).toBe(expectedName)
  })

  it("shortens a long name at a character boundary, keeping the extension", () => {
    expect(sanitizeFileName(`${"😀".repeat(100)}.jpg`)).toBe(`${"😀".repeat(49)}.jpg`)
  })
})
