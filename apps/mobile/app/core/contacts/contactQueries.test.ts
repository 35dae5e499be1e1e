import { listAllContacts } from "@test/support/contacts/contactFixtures"
import { seedContactRows } from "@test/support/contacts/seedContactRows"
import { createVaultFixture } from "@test/support/TestDevice"

import { getSectionTitle } from "./contactIndex"
import { listContacts } from "./contactQueries"

const SEARCHED_CONTACTS = [
  {
    givenName: "Amélie",
    familyName: "O’Brien",
    phones: [{ label: "", value: "+1 (202) 555-0143" }],
  },
  { givenName: "Søren", familyName: "Weiß", phones: [{ label: "", value: "+44 7700 900987" }] },
  { givenName: "Ольга", emails: [{ label: "", value: "olga.k@example.com" }], note: "Dentist" },
  { givenName: "Işıl", company: "Harbor Clinic", phones: [{ label: "", value: "٥٥٥ ٠١٧٧" }] },
]

async function createSeededVault(contacts: Parameters<typeof seedContactRows>[1]) {
  const { vault } = await createVaultFixture()
  await seedContactRows(vault, contacts)
  return vault
}

describe("listContacts", () => {
  it("sorts without regard to case or accents, with other initials last", async () => {
    const names = ["adam", "Émile", "Eva", "Łucja", "Zoe", "Ольга", "24h Taxi"]
    const vault = await createSeededVault([...names].reverse().map((givenName) => ({ givenName })))

    const { contacts } = await listContacts(vault)

    expect(contacts.map(({ displayName }) => displayName)).toEqual(names)
  })

  it.each([
    ["émile", "E"],
    ["Øystein", "O"],
    ["(Work) Sam", "W"],
    ["Жанна", "Ж"],
    ["王芳", "#"],
    ["🌙", "#"],
    ["", "#"],
  ])("puts %j in section %s", async (givenName, expectedTitle) => {
    const { contacts } = await listContacts(await createSeededVault([{ givenName }]))

    expect(contacts.map(({ sortKey }) => getSectionTitle(sortKey))).toEqual([expectedTitle])
  })

  it("pages through identical names without a gap or a repeat", async () => {
    const vault = await createSeededVault(Array(130).fill({ givenName: "Sam" }))

    const ids = (await listAllContacts(vault)).map(({ id }) => id)

    expect([ids.length, new Set(ids).size]).toEqual([130, 130])
  })

  it.each([
    ["AMELIE", "Amélie"],
    ["ame\u0301lie", "Amélie"],
    ["o'brien  am ", "Amélie"],
    ["2025550143", "Amélie"],
    ["(202) 555.0143", "Amélie"],
    ["soren weiss", "Søren"],
    ["07700 900987", "Søren"],
    ["00447700900987", "Søren"],
    ["ОЛЬГА", "Ольга"],
    ["olga.k@", "Ольга"],
    ["dentist", "Ольга"],
    ["isil", "Işıl"],
    ["harbor", "Işıl"],
    ["555-0177", "Işıl"],
  ])("finds only the matching contact for %j", async (query, expectedName) => {
    const { contacts } = await listContacts(await createSeededVault(SEARCHED_CONTACTS), query)

    expect(contacts.map(({ fields }) => fields.givenName)).toEqual([expectedName])
  })

  it.each(["s%n", "s_ren", "' OR 1=1 --"])("treats %j as text", async (query) => {
    const { contacts } = await listContacts(await createSeededVault(SEARCHED_CONTACTS), query)

    expect(contacts).toEqual([])
  })
})
