import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowGroup } from "@/components/rows/RowGroup"
import { RowLayout } from "@/components/rows/RowLayout"
import type { ContactEntry, ListFieldName } from "@/services/addressBook"

import { EntryEditor } from "./EntryEditor"
import { BLANK_ENTRIES } from "./entryTemplates"

interface EntryListEditorProps {
  fieldName: ListFieldName
  entries: ContactEntry[]
  invalidIndexes?: number[]
  onChange: (entries: ContactEntry[]) => void
}

export function EntryListEditor({
  fieldName,
  entries,
  invalidIndexes = [],
  onChange,
}: EntryListEditorProps): ReactElement | null {
  const { t } = useTranslation()
  const title = t(`contacts.fields.${fieldName}`)
  const errors: Partial<Record<ListFieldName, string>> = t("contacts.edit.invalid", {
    returnObjects: true,
  })
  const blankEntry = BLANK_ENTRIES.find((entry) => entry.fieldName === fieldName)

  if (entries.length === 0 && !blankEntry) return null
  return (
    <RowGroup title={entries.length > 0 ? title : undefined}>
      {entries.map((entry, index) => (
        <EntryEditor
          key={index}
          fieldName={fieldName}
          entryName={t("contacts.edit.entry", { field: title, number: index + 1 })}
          entry={entry}
          error={invalidIndexes.includes(index) ? (errors[fieldName] ?? null) : null}
          onChange={(changed) =>
            onChange(entries.map((other) => (other === entry ? changed : other)))
          }
          onRemove={() => onChange(entries.filter((other) => other !== entry))}
        />
      ))}
      {blankEntry && (
        <RowLayout
          icon={Plus}
          title={t(`contacts.edit.add.${blankEntry.fieldName}`)}
          accessory={null}
          onPress={() =>
            onChange([...entries, { label: blankEntry.label, value: blankEntry.value }])
          }
        />
      )}
    </RowGroup>
  )
}
