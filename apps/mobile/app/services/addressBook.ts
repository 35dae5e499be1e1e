export interface AddressBook {
  requestAccess(): Promise<boolean>
}
