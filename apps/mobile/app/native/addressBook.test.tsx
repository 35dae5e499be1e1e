import { Contact } from "expo-contacts"
import { Platform } from "react-native"

import { EMPTY_FIELDS } from "@/core/contacts/contactFields"
import { COMPLETE_FIELDS } from "@test/support/contacts/contactFixtures"

import { nativeAddressBook } from "./addressBook"
import { buildCreateRecord, parseContactDetails } from "./addressBookRecords"

const mockContact = {
  id: "7",
  getDetails: jest.fn(),
  setBirthday: jest.fn(),
  setNonGregorianBirthday: jest.fn(),
}
const mockPhotoFile = { exists: true, bytes: async () => Uint8Array.of(1), delete: jest.fn() }

jest.mock("expo-file-system", () => ({
  File: class {
    constructor() {
      return mockPhotoFile
    }
  },
}))
jest.mock("expo-contacts", () => ({
  ContactField: {},
  NonGregorianCalendar: { hebrew: "hebrew" },
  Contact: class {
    static create = async () => mockContact
    getDetails = mockContact.getDetails
  },
}))

afterEach(() => jest.restoreAllMocks())

describe("parseContactDetails", () => {
  it("reads back every field of a create record", () => {
    expect(parseContactDetails(buildCreateRecord(COMPLETE_FIELDS, null))).toEqual(COMPLETE_FIELDS)
  })

  it("treats Android's null values as absent", () => {
    const details = {
      givenName: null,
      isFavourite: null,
      emails: null,
      phones: [{ id: "1", label: null, number: null }],
      dates: [{ id: "2", label: "birthday", date: null }],
    }

    expect(parseContactDetails(details)).toEqual(EMPTY_FIELDS)
  })

  it("reads an iOS birthday whose year is undefined", () => {
    const { dates } = parseContactDetails({ birthday: { year: 2 ** 63, month: 3, day: 9 } })

    expect(dates).toEqual([
      { label: "birthday", value: { year: null, month: 3, day: 9, calendar: null } },
    ])
  })
})

describe("nativeAddressBook", () => {
  it("sets both birthdays separately on iOS", async () => {
    jest.replaceProperty(Platform, "OS", "ios")
    const alternate = { year: 5748, month: 7, day: 20, calendar: "hebrew" }
    const dates = [...COMPLETE_FIELDS.dates, { label: "birthday", value: alternate }]

    await nativeAddressBook.createContact({ ...COMPLETE_FIELDS, dates }, null)

    expect(mockContact.setBirthday).toHaveBeenCalledWith({ year: 1988, month: 3, day: 9 })
    expect(mockContact.setNonGregorianBirthday).toHaveBeenCalledWith(alternate)
  })

  it.each([
    ["ios", undefined],
    ["android", COMPLETE_FIELDS.note],
  ] as const)("on %s passes the note as %j", async (platform, expectedNote) => {
    jest.replaceProperty(Platform, "OS", platform)
    const create = jest.spyOn(Contact, "create")

    await nativeAddressBook.createContact(COMPLETE_FIELDS, null)

    expect(create.mock.calls.map(([record]) => record.note)).toEqual([expectedNote])
  })

  it.each([
    ["ios", 1],
    ["android", 0],
  ] as const)("on %s deletes %i photo files after reading", async (platform, expectedCount) => {
    jest.replaceProperty(Platform, "OS", platform)
    mockPhotoFile.delete.mockClear()
    mockContact.getDetails.mockResolvedValue({ image: "photo-uri" })

    await nativeAddressBook.findContact("7")

    expect(mockPhotoFile.delete).toHaveBeenCalledTimes(expectedCount)
  })

  it("returns null for a missing contact", async () => {
    mockContact.getDetails.mockRejectedValue(
      Object.assign(new Error(), { code: "ERR_CONTACT_NOT_FOUND" }),
    )

    expect(await nativeAddressBook.findContact("7")).toBeNull()
  })

  it("does not mistake another failure for a missing contact", async () => {
    mockContact.getDetails.mockRejectedValue(new Error("Missing permission"))

    await expect(nativeAddressBook.findContact("7")).rejects.toThrow("Missing permission")
  })
})
