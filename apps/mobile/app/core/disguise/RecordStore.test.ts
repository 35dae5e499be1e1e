import { FakeCrashReporter } from "@dev/fakes/FakeCrashReporter"
import { InMemoryKeyValueStorage } from "@dev/fakes/InMemoryKeyValueStorage"

import { noteRecordType } from "./notes"
import { RecordStore } from "./RecordStore"

const NOTE = { id: "first", title: "Groceries", body: "Lemons", updatedAt: 1 }

function createFixture() {
  const keyValueStorage = new InMemoryKeyValueStorage()
  const services = { keyValueStorage, crashReporter: new FakeCrashReporter() }
  const openStore = () => new RecordStore(services, noteRecordType)
  openStore().saveRecord(NOTE)
  return { keyValueStorage, openStore }
}

describe("RecordStore", () => {
  it("loads a record that an earlier instance saved", () => {
    const { openStore } = createFixture()

    expect(openStore().store.getState()).toEqual([NOTE])
  })

  it("deletes a record that is saved blank", () => {
    const { openStore, keyValueStorage } = createFixture()

    openStore().saveRecord({ ...NOTE, title: " ", body: "\n" })

    expect(keyValueStorage.listKeys()).toEqual([])
  })

  it("skips a damaged record", () => {
    const { openStore, keyValueStorage } = createFixture()

    keyValueStorage.setItem("notes/second", '{"id":')

    expect(openStore().store.getState()).toEqual([NOTE])
  })
})
