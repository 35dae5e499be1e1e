import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, type TextInput } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { useBottomInset } from "@/components/layout/insets"
import type { Note } from "@/core/disguise/notes"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useSession"
import { formatDateTime } from "@/i18n/formatDate"

import { EditorBar } from "../components/EditorBar"
import { TOUCH_TARGET } from "../components/SystemButton"
import { SystemText, SystemTextInput } from "../components/SystemText"
import type { RecordCollection } from "../useRecords"

interface NoteEditorProps {
  notes: RecordCollection<Note>
  noteId: string
}

export function NoteEditor({ notes, noteId }: NoteEditorProps): ReactElement {
  const { t } = useTranslation()
  const { clock } = useServices()
  const nowMs = useNow()
  const marginBottom = useBottomInset()
  const bodyInput = useRef<TextInput>(null)
  const savedNote = notes.findRecord(noteId)
  const [note, setNote] = useState(
    savedNote ?? { id: noteId, title: "", body: "", updatedAt: nowMs },
  )

  function updateNote(changes: Partial<Note>): void {
    const updatedNote = { ...note, ...changes, updatedAt: clock.getCurrentTimeMs() }
    setNote(updatedNote)
    notes.saveRecord(updatedNote)
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.screen}>
      <EditorBar
        deleteLabel={t("disguise.notes.delete")}
        canDelete={savedNote !== undefined}
        onDelete={() => notes.deleteRecords([note], t("disguise.notes.deleted"))}
      />
      <SystemTextInput
        label={t("disguise.notes.titleField")}
        value={note.title}
        onChangeText={(title) => updateNote({ title })}
        autoFocus={savedNote === undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInput.current?.focus()}
        style={styles.title}
      />
      <SystemText variant="caption" color="secondaryText" style={styles.editTime}>
        {formatDateTime(note.updatedAt, nowMs)}
      </SystemText>
      <SystemTextInput
        ref={bodyInput}
        label={t("disguise.notes.bodyField")}
        placeholder={t("disguise.notes.bodyPlaceholder")}
        value={note.body}
        onChangeText={(body) => updateNote({ body })}
        multiline
        style={[styles.body, { marginBottom }]}
      />
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { minHeight: TOUCH_TARGET, marginHorizontal: 20, fontSize: 26, fontWeight: "700" },
  editTime: { marginHorizontal: 20, marginBottom: 14 },
  body: { flex: 1, marginHorizontal: 20, lineHeight: 25, textAlignVertical: "top" },
})
