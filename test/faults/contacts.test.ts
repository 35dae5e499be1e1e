import { importContact } from "@/core/contacts/importContact"
import { restoreContact } from "@/core/contacts/restoreContact"
import { deleteSystemEntry } from "@/core/contacts/systemEntry"
import {
  addHiddenContact,
  COMPLETE_FIELDS,
  listAllContacts,
  PHOTO_BYTES,
  readContactPhoto,
} from "@test/support/contacts/contactFixtures"
import { runExport } from "@test/support/contacts/exportFixtures"
import { FAULT_KINDS, forEachFault } from "@test/support/forEachFault"
import { createVaultFixture, type TestDevice } from "@test/support/TestDevice"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"

const CONTACT = { ...COMPLETE_FIELDS, photo: PHOTO_BYTES }

async function expectCompleteCopy(device: TestDevice): Promise<void> {
  const vault = await device.relaunchAndUnlock()
  const copies = device.services.addressBook
    .getContacts()
    .map(({ fields, photo }) => ({ fields, photo }))
  for (const contact of await listAllContacts(vault)) {
    copies.push({ fields: contact.fields, photo: await readContactPhoto(vault, contact) })
  }
  expect(copies).toContainEqual({ fields: COMPLETE_FIELDS, photo: PHOTO_BYTES })
}

describe.each(FAULT_KINDS)("after a %s fault at any write", (kind) => {
  it("a contact that was being hidden exists in the vault or the address book", () =>
    forEachFault(kind, async () => {
      const { device, services, vault } = await createVaultFixture()
      const { id } = services.addressBook.putContact(CONTACT)
      return {
        device,
        async runOperation() {
          const result = await importContact(vault, id)
          if ("contactId" in result) await deleteSystemEntry(vault, result.contactId)
          expect(services.addressBook.getContacts()).toHaveLength(0)
        },
        verifyState: () => expectCompleteCopy(device),
      }
    }))

  it("a contact that was being restored exists in the vault or the address book", () =>
    forEachFault(kind, async () => {
      const fixture = await createVaultFixture()
      const { id } = await addHiddenContact(fixture, CONTACT)
      return {
        device: fixture.device,
        runOperation: () =>
          expect(restoreContact(fixture.vault, id)).resolves.toEqual({ status: "restored" }),
        verifyState: () => expectCompleteCopy(fixture.device),
      }
    }))

  it("no part of an export outlives the next launch", () =>
    forEachFault(kind, async () => {
      const fixture = await createVaultFixture()
      await addHiddenContact(fixture)
      return {
        device: fixture.device,
        runOperation: () => runExport(fixture.vault),
        async verifyState() {
          await fixture.device.launchSession()
          expect(listTemporaryFiles(fixture.services)).toEqual([])
        },
      }
    }))
})
