import type { AddressBook } from "@/services/addressBook"

import type { FakeSystem } from "./FakeSystem"

export class FakeAddressBook implements AddressBook {
  constructor(private readonly system: FakeSystem) {}

  requestAccess(): Promise<boolean> {
    return this.system.requestPermission("contacts")
  }
}
