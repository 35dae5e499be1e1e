import { act, screen, waitFor } from "@testing-library/react-native"

import { getContact } from "@/core/contacts/contactQueries"
import { openContactDetails } from "@test/support/contacts/openContactDetails"
import {
  navigateToRoute,
  pressButton,
  pressControl,
  typeText,
  unlockWithPin,
} from "@test/support/interactions"

async function typeUnsavedNote() {
  const fixture = await openContactDetails()
  await pressButton("Add a note")
  await typeText("Note", "Gate code 4412")
  await waitFor(async () =>
    expect((await getContact(fixture.vault, fixture.contactId)).draft).not.toBeNull(),
  )
  return fixture
}

describe("EditContactScreen", () => {
  it("shows a saved note on the details", async () => {
    await typeUnsavedNote()

    await pressButton("Save")

    expect(await screen.findByRole("button", { name: "Copy Gate code 4412" })).toBeOnTheScreen()
  })

  it("saves a new email under the chosen label", async () => {
    const { vault, contactId } = await openContactDetails()
    await pressButton("Edit")

    await pressButton("Add email")
    await typeText("Email 1", " nora@example.com ")
    await pressButton("Home, label of Email 1")
    await pressControl("radio", "Work")
    await pressButton("Save")

    await screen.findByText("nora@example.com")
    const { fields } = await getContact(vault, contactId)
    expect(fields.emails).toEqual([{ label: "work", value: "nora@example.com" }])
  })

  it("explains an invalid email", async () => {
    await openContactDetails()
    await pressButton("Edit")

    await pressButton("Add email")
    await typeText("Email 1", "nora")
    await pressButton("Save")

    expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen()
  })

  it("keeps the typed text when the user decides to stay", async () => {
    await typeUnsavedNote()

    await pressButton("Close")
    await pressButton("Keep editing")

    expect(await screen.findByDisplayValue("Gate code 4412")).toBeOnTheScreen()
  })

  it("keeps nothing of a discarded edit", async () => {
    const { vault, contactId } = await typeUnsavedNote()

    await pressButton("Close")
    await pressButton("Discard")

    await waitFor(async () =>
      expect(await getContact(vault, contactId)).toMatchObject({
        draft: null,
        fields: { note: "" },
      }),
    )
  })

  it("keeps the typed text when the save fails", async () => {
    const { device } = await typeUnsavedNote()
    device.faults.scheduleFault("fail")

    await pressButton("Save")

    await screen.findByText(/^That didn’t work/)
    expect(screen.getByDisplayValue("Gate code 4412")).toBeOnTheScreen()
  })

  it("offers the typed text again after a lock", async () => {
    const { device, contactId } = await typeUnsavedNote()

    await act(async () => device.session.lockVault())
    await unlockWithPin()
    await navigateToRoute("ContactDetails", { contactId })
    await pressButton("Continue editing")

    expect(await screen.findByDisplayValue("Gate code 4412")).toBeOnTheScreen()
  })
})
