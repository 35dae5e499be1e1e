import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { generateId } from "@/core/crypto/primitives"
import { RecordStore, type RecordType, type StoredRecord } from "@/core/disguise/RecordStore"
import { useServices } from "@/hooks/useSession"

import { useSnackbar } from "./components/SnackbarProvider"

export interface RecordCollection<Value> {
  records: Value[]
  findRecord: (recordId: string) => Value | undefined
  generateRecordId: () => string
  saveRecord: (record: Value) => void
  /** Shows `message` with an Undo button. */
  deleteRecords: (records: Value[], message: string) => void
}

/** Call once per disguise and pass the result down, since each call holds its own copy. */
export function useRecords<Value extends StoredRecord>(
  type: RecordType<Value>,
): RecordCollection<Value> {
  const { t } = useTranslation()
  const services = useServices()
  const showSnackbar = useSnackbar()
  const [recordStore] = useState(() => new RecordStore(services, type))
  const records = useStore(recordStore.store)

  function runWrite(write: () => void): void {
    try {
      write()
    } catch (error) {
      services.crashReporter.reportError(error)
      showSnackbar({ message: t("disguise.saveFailed") })
    }
  }

  function saveRecord(record: Value): void {
    runWrite(() => recordStore.saveRecord(record))
  }

  function deleteRecords(deletedRecords: Value[], message: string): void {
    runWrite(() => {
      for (const { id } of deletedRecords) recordStore.deleteRecord(id)
      showSnackbar({ message, onUndo: () => deletedRecords.forEach(saveRecord) })
    })
  }

  return {
    records,
    findRecord: (recordId) => records.find(({ id }) => id === recordId),
    generateRecordId: () => generateId(services.sodium),
    saveRecord,
    deleteRecords,
  }
}
