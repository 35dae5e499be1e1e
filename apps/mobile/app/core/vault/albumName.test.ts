import { parseAlbumName } from "./albumName"

const CHARACTERS = ["a", "é", "e\u0301", "山", "ر", "कि", "😀", "👍🏽", "👨‍👩‍👧‍👦", "🇧🇷"]

describe("parseAlbumName", () => {
  it.each(CHARACTERS)("accepts 40 of %s", (character) => {
    const name = character.repeat(40)

    expect(parseAlbumName(name)).toEqual({ status: "valid", name })
  })

  it.each(CHARACTERS)("refuses 41 of %s", (character) => {
    expect(parseAlbumName(character.repeat(41))).toEqual({ status: "tooLong" })
  })

  it("measures the name after trimming", () => {
    const name = "a".repeat(40)

    expect(parseAlbumName(`  ${name}\u3000`)).toEqual({ status: "valid", name })
  })

  it("joins pasted lines", () => {
    expect(parseAlbumName("Alps\r\ntrip")).toEqual({ status: "valid", name: "Alps trip" })
  })

  it.each(["", "   ", "\n", "\u200B\u200F"])("treats %j as empty", (text) => {
    expect(parseAlbumName(text)).toEqual({ status: "empty" })
  })

  it("refuses one character under thousands of marks", () => {
    expect(parseAlbumName(`a${"\u0301".repeat(5000)}`)).toEqual({ status: "tooLong" })
  })
})
