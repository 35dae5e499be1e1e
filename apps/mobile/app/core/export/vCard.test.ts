import type { ContactFields } from "@/services/addressBook"
import { COMPLETE_FIELDS } from "@test/support/contacts/contactFixtures"
import { parseVCards } from "@test/support/contacts/exportFixtures"

import { encodeVCard } from "./vCard"
import { EMPTY_FIELDS } from "../contacts/contactFields"

const SPECIAL_TEXTS = [
  "Lind, Nora; MD",
  "Line one\nLine two",
  "C:\\docs\\2024",
  'x"\nEND:VCARD\nBEGIN:VCARD\nFN:Injected',
  "長い名前🌙".repeat(30),
]

function encodeFields(fields: Partial<ContactFields>): Buffer {
  return Buffer.concat(encodeVCard({ ...EMPTY_FIELDS, ...fields }, null))
}

/** Returns the values that ical.js reads for each property called `name`. */
function readValues(fields: Partial<ContactFields>, name: string): unknown[] {
  const properties = parseVCards(encodeFields(fields)).flatMap((card) =>
    card.getAllProperties(name),
  )
  return properties.map((property) => property.toJSON()[3])
}

describe("encodeVCard", () => {
  it.each([
    ["n", [["Lind", "Nora", "Elise", "Dr.", "PhD"]]],
    ["fn", ["Nora Elise Lind"]],
    ["org", [["Harbor Clinic", "Cardiology"]]],
    ["title", ["Consultant"]],
    ["tel", ["+1 (202) 555-0143"]],
    ["email", ["nora@example.com"]],
    ["adr", [["", "", "12 Elm Row", "Springfield", "OR", "97400", "USA"]]],
    ["bday", ["1988-03-09"]],
    ["x-abdate", ["--06-21"]],
    ["url", ["https://example.com/nora"]],
    ["nickname", ["Nono", "NEL"]],
    ["x-abrelatednames", ["Ida Berg"]],
    ["x-socialprofile", ["https://example.org/@nora"]],
    ["impp", ["x-apple:nora@example.net"]],
  ])("writes the %s property", (name, expectedValues) => {
    expect(readValues(COMPLETE_FIELDS, name)).toEqual(expectedValues)
  })

  it.each(SPECIAL_TEXTS)("keeps the note %j as text", (note) => {
    expect(readValues({ note }, "note")).toEqual([note])
  })

  it.each(SPECIAL_TEXTS)("keeps %j within one component of the name", (familyName) => {
    expect(readValues({ familyName, givenName: "Nora" }, "n")).toEqual([
      [familyName, "Nora", "", "", ""],
    ])
  })

  it("does not let a label or a link add a property", () => {
    const text = "x\r\nTEL:5550100"

    expect(readValues({ urls: [{ label: text, value: text }] }, "tel")).toEqual([])
  })

  it("keeps a custom label", () => {
    expect(readValues({ phones: [{ label: "Boat", value: "555 0143" }] }, "x-ablabel")).toEqual([
      "Boat",
    ])
  })

  it("folds lines at 75 bytes", () => {
    const lines = encodeFields({ note: "aé語🌙".repeat(100) })
      .toString()
      .split("\r\n")

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75)
  })
})
