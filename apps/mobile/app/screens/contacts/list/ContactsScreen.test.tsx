import { screen, waitFor } from "@testing-library/react-native"

import { REAL_PIN } from "@dev/testPins"
import { BASIC_CONTACT, COMPLETE_FIELDS } from "@test/support/contacts/contactFixtures"
import { seedContactRows } from "@test/support/contacts/seedContactRows"
import { enterPin, pressButton, typeText } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"

async function openContacts(hiddenNames: string[] = []) {
  const fixture = await createVaultFixture()
  const { addressBook } = fixture.services
  const entry = addressBook.putContact(BASIC_CONTACT)
  const requestAccess = jest.spyOn(addressBook, "requestAccess")
  await seedContactRows(
    fixture.vault,
    hiddenNames.map((givenName) => ({ givenName })),
  )
  await renderSession(fixture.device)
  await pressButton(/^Contacts, /)
  return { ...fixture, addressBook, entry, requestAccess }
}

describe("the list", () => {
  it("asks for no permission until a contact is added", async () => {
    const { requestAccess } = await openContacts()

    await screen.findByText("No private contacts yet")

    expect(requestAccess).not.toHaveBeenCalled()
  })

  it("narrows to the contacts that match the search", async () => {
    await openContacts(["Amélie", "Sam"])

    await typeText("Search contacts", "amel")

    await waitFor(() => expect(screen.queryByText("Sam")).toBeNull())
    expect(screen.getByRole("button", { name: "Amélie" })).toBeOnTheScreen()
  })

  it("says when nothing matches", async () => {
    await openContacts(["Sam"])

    await typeText("Search contacts", "zzz")

    expect(await screen.findByText("No matches")).toBeOnTheScreen()
  })
})

describe("adding a contact", () => {
  it("moves it from the address book to the list", async () => {
    const { addressBook } = await openContacts()

    await pressButton("Add a contact")
    await pressButton("Delete from phone")
    await screen.findByText("Deleted from your phone’s contacts")
    await pressButton("Back")

    expect(await screen.findByRole("button", { name: /^Nora Lind, \+1/ })).toBeOnTheScreen()
    expect(addressBook.getContacts()).toEqual([])
  })

  it("says that deletion reaches synced accounts", async () => {
    await openContacts()

    await pressButton("Add a contact")

    expect(await screen.findByText(/also reaches synced accounts/)).toBeOnTheScreen()
  })

  it("warns before deletion that iOS withholds the note", async () => {
    const { addressBook, entry } = await openContacts()
    addressBook.putContact({ ...COMPLETE_FIELDS, id: entry.id })
    addressBook.unsupportedFields = ["note"]

    await pressButton("Add a contact")

    expect(await screen.findByText(/Notes, .* will be lost/)).toBeOnTheScreen()
  })

  it("keeps the system entry when the user declines", async () => {
    const { addressBook, entry } = await openContacts()

    await pressButton("Add a contact")
    await pressButton("Keep on phone")

    expect(await screen.findByRole("button", { name: "Finish hiding" })).toBeOnTheScreen()
    expect(addressBook.getContacts()).toEqual([entry])
  })

  it("links to the settings when the permission is denied", async () => {
    const { services } = await openContacts()
    services.system.deniedPermissions.add("contacts")

    await pressButton("Add a contact")
    await pressButton("Open settings")

    await waitFor(() => expect(services.linking.openedUrls).toEqual(["app-settings:"]))
  })

  it("explains a contact outside limited access", async () => {
    const { addressBook, entry } = await openContacts()
    addressBook.inaccessibleIds.add(entry.id)

    await pressButton("Add a contact")

    expect(await screen.findByText("Alcove can’t see this contact")).toBeOnTheScreen()
  })

  it("resumes after the vault locked behind the picker", async () => {
    const { device, services, entry } = await openContacts()
    services.prompts.answerNextPrompt("contactPicker", () => {
      device.session.lockVault()
      return [entry.id]
    })

    await pressButton("Add a contact")
    await enterPin(REAL_PIN, "Unlock")

    expect(await screen.findByText("Delete Nora Lind from your phone?")).toBeOnTheScreen()
  })
})
