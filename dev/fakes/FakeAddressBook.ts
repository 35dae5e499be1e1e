import { z } from "zod"

import { EMPTY_FIELDS, getDisplayName } from "@/core/contacts/contactFields"
import { collectBytes } from "@/core/crypto/byteStream"
import { base64Bytes } from "@/core/crypto/encoding"
import { generateId } from "@/core/crypto/primitives"
import { readFileChunks } from "@/core/storage/fileChunks"
import { PersistedValue } from "@/core/storage/PersistedValue"
import type {
  AddressBook,
  ContactFields,
  SystemContact,
  TextFieldName,
} from "@/services/addressBook"

import type { FakeSystem } from "./FakeSystem"

const contactSchema = z.object({
  id: z.string(),
  fields: z.custom<ContactFields>(),
  photo: base64Bytes.nullable(),
})
const indexSchema = z.object({ contacts: z.array(contactSchema).default([]) })

export type ContactOptions = Partial<ContactFields & Pick<SystemContact, "id" | "photo">>

export class FakeAddressBook implements AddressBook {
  /** `["note"]` imitates iOS. */
  unsupportedFields: TextFieldName[] = []
  /** Makes creation and deletion report success and do nothing, as a read-only account can. */
  areWritesIgnored = false
  /** Contacts that the picker offers but iOS's limited access does not let the app read. */
  readonly inaccessibleIds = new Set<string>()
  readonly index: PersistedValue<z.output<typeof indexSchema>>

  constructor(private readonly system: FakeSystem) {
    this.index = new PersistedValue(system.params.systemStorage, "addressBook", indexSchema)
  }

  getContacts(): SystemContact[] {
    return this.index.getValue().contacts
  }

  /** Adds a contact as another app would, replacing any that has the same id. */
  putContact({
    id = generateId(this.system.params.sodium),
    photo = null,
    ...fields
  }: ContactOptions): SystemContact {
    const contact = { id, photo, fields: { ...EMPTY_FIELDS, ...fields } }
    this.index.updateValue({ contacts: [...this.getContactsExcept(id), contact] })
    return contact
  }

  requestAccess(): Promise<boolean> {
    return this.system.requestPermission("contacts")
  }

  async pickContact(): Promise<string | null> {
    const [chosenId] = await this.system.showPrompt({
      name: "contactPicker",
      title: "Choose a contact",
      options: this.getContacts().map(({ id, fields }) => ({ id, label: getDisplayName(fields) })),
    })
    return chosenId ?? null
  }

  async findContact(id: string): Promise<SystemContact | null> {
    this.assertAccess()
    const contact = this.getContacts().find((candidate) => candidate.id === id)
    if (!contact || this.inaccessibleIds.has(id)) return null
    return { ...contact, fields: this.clearUnsupportedFields(contact.fields) }
  }

  async createContact(fields: ContactFields, photoUri: string | null): Promise<string> {
    this.assertAccess()
    const { fileSystem, sodium } = this.system.params
    if (this.areWritesIgnored) return generateId(sodium)
    const photo = photoUri ? await collectBytes(readFileChunks(fileSystem, photoUri)) : null
    return this.putContact({ ...this.clearUnsupportedFields(fields), photo }).id
  }

  async deleteContact(id: string): Promise<void> {
    this.assertAccess()
    if (!this.areWritesIgnored) this.index.updateValue({ contacts: this.getContactsExcept(id) })
  }

  private getContactsExcept(id: string): SystemContact[] {
    return this.getContacts().filter((contact) => contact.id !== id)
  }

  private clearUnsupportedFields(fields: ContactFields): ContactFields {
    return { ...fields, ...Object.fromEntries(this.unsupportedFields.map((name) => [name, ""])) }
  }

  private assertAccess(): void {
    if (this.system.deniedPermissions.has("contacts"))
      throw new Error("Contacts permission is missing")
  }
}
