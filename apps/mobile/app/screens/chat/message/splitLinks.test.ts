import { splitLinks } from "./splitLinks"

function listUrls(text: string): string[] {
  return splitLinks(text).flatMap(({ url }) => url ?? [])
}

describe("splitLinks", () => {
  it.each([
    ["See https://example.org/a?b=1#c", "https://example.org/a?b=1#c"],
    ["HTTP://EXAMPLE.ORG", "HTTP://EXAMPLE.ORG"],
    ["It is on www.example.org.", "https://www.example.org"],
    ["(example.org/wiki/Hut_(alpine))", "https://example.org/wiki/Hut_(alpine)"],
  ])("finds the link in %j", (text, expectedUrl) => {
    expect(listUrls(text)).toEqual([expectedUrl])
  })

  it.each([
    "javascript:alert(1)",
    "file:///data/notes.txt",
    "ftp://example.org/file",
    "mailto:mira@example.org",
    "mira@example.org",
    "tel:+15550100",
  ])("leaves %s as text", (text) => {
    expect(listUrls(text)).toEqual([])
  })

  it("keeps every character of the text", () => {
    const text = "🏔️ example.org\r\nthen https://example.com/ü, مرحبا"

    const segments = splitLinks(text)

    expect(segments.map((segment) => segment.text).join("")).toBe(text)
  })
})
