import { joinUri } from "./paths"

describe("joinUri", () => {
  it("percent-encodes the name", () => {
    expect(joinUri("file:///cache", "a #1?.jpg")).toBe("file:///cache/a%20%231%3F.jpg")
  })

  it.each(["", ".", "..", "../other"])("refuses the name %j", (name) => {
    expect(() => joinUri("file:///cache", name)).toThrow(RangeError)
  })
})
