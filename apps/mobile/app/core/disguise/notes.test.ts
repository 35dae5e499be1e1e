import { searchNotes, summarizeNote } from "./notes"

const NOTES = [
  { id: "cafe", title: "Café list", body: "Oat milk (2)", updatedAt: 1 },
  { id: "soup", title: "Soup", body: "Lentils and coconut milk", updatedAt: 2 },
]

describe("searchNotes", () => {
  it.each([
    ["", ["soup", "cafe"]],
    ["MILK", ["soup", "cafe"]],
    ["cafe", ["cafe"]],
    [" milk  soup ", ["soup"]],
    ["(2", ["cafe"]],
    [".*", []],
  ])("finds %j in %j", (query, expectedIds) => {
    expect(searchNotes(NOTES, query).map(({ id }) => id)).toEqual(expectedIds)
  })
})

describe("summarizeNote", () => {
  it.each([
    ["Soup", "Lentils\n\nCumin", { heading: "Soup", preview: "Lentils Cumin" }],
    ["", "\nLentils\nCumin", { heading: "Lentils", preview: "Cumin" }],
    ["Soup", "", { heading: "Soup", preview: "" }],
  ])("summarizes title=%j, body=%j", (title, body, expected) => {
    expect(summarizeNote({ id: "note", title, body, updatedAt: 0 })).toEqual(expected)
  })
})
