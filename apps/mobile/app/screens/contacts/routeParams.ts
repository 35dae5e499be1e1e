export type ContactRouteParams = {
  Contacts: undefined
  ContactDetails: { contactId: string }
  EditContact: { contactId: string; isNoteOnly?: boolean }
}
