import type { ContactOptions } from "@dev/fakes/FakeAddressBook"

import { addHiddenContact } from "./contactFixtures"
import { navigateToRoute } from "../interactions"
import { renderSession } from "../renderApp"
import { createVaultFixture } from "../TestDevice"

/** Hides one contact on a new phone, and renders its details. */
export async function openContactDetails(options?: ContactOptions) {
  const fixture = await createVaultFixture()
  const { id: contactId } = await addHiddenContact(fixture, options)
  await renderSession(fixture.device)
  await navigateToRoute("ContactDetails", { contactId })
  return { ...fixture, contactId }
}
