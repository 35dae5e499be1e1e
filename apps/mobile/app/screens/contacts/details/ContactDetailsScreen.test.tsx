import { screen } from "@testing-library/react-native"

import { countContacts } from "@/core/contacts/contactQueries"
import { BASIC_CONTACT, COMPLETE_FIELDS } from "@test/support/contacts/contactFixtures"
import { openContactDetails } from "@test/support/contacts/openContactDetails"
import { pressButton } from "@test/support/interactions"

describe("ContactDetailsScreen", () => {
  it.each([
    ["Call", "tel:+12025550143"],
    ["Message", "sms:+12025550143"],
    ["Email", "mailto:nora@example.com"],
  ])("opens the phone's own app for %s", async (name, expectedUrl) => {
    const { services } = await openContactDetails(COMPLETE_FIELDS)

    await pressButton(name)

    expect(services.linking.openedUrls).toEqual([expectedUrl])
  })

  it("asks which of several numbers to call", async () => {
    const phones = [...BASIC_CONTACT.phones, { label: "workMobile", value: "555 0199" }]
    const { services } = await openContactDetails({ ...BASIC_CONTACT, phones })

    await pressButton("Call")
    await pressButton("Work mobile")

    expect(services.linking.openedUrls).toEqual(["tel:5550199"])
  })

  it("says when no app can make the call", async () => {
    const { services } = await openContactDetails()
    jest.spyOn(services.linking, "openUrl").mockRejectedValue(new Error("No handler"))

    await pressButton("Call")

    expect(await screen.findByText("No app on this phone can do that.")).toBeOnTheScreen()
  })

  it("copies a value", async () => {
    const { services } = await openContactDetails(COMPLETE_FIELDS)

    await pressButton("Copy 9 March 1988")

    await screen.findByText("Copied")
    expect(services.clipboard.text).toBe("9 March 1988")
  })

  it("restores the contact to the address book", async () => {
    const { services } = await openContactDetails()

    await pressButton("Restore to phone")
    await pressButton("Restore")

    await screen.findByRole("button", { name: "Contacts, None yet" })
    expect(services.addressBook.getContacts()).toMatchObject([{ fields: BASIC_CONTACT }])
  })

  it("names what a restore could not write", async () => {
    const { services } = await openContactDetails(COMPLETE_FIELDS)
    services.addressBook.unsupportedFields = ["note"]

    await pressButton("Restore to phone")
    await pressButton("Restore")

    expect(await screen.findByText(/didn’t take: Note\./)).toBeOnTheScreen()
  })

  it("deletes the contact only after a confirmation", async () => {
    const { vault } = await openContactDetails()

    await pressButton("Delete contact")
    await screen.findByText(/gone for good/)
    expect(await countContacts(vault)).toBe(1)
    await pressButton("Delete")

    expect(await screen.findByRole("button", { name: "Contacts, None yet" })).toBeOnTheScreen()
  })
})
