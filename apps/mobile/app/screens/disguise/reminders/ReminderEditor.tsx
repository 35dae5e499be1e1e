import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

import { useBottomInset } from "@/components/layout/insets"
import { createReminder, type Reminder } from "@/core/disguise/reminders"
import { useNow } from "@/hooks/useNow"

import { EditorBar } from "../components/EditorBar"
import { SystemTextInput } from "../components/SystemText"
import type { Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"
import type { RecordCollection } from "../useRecords"
import { DeadlineFields } from "./DeadlineFields"

interface ReminderEditorProps {
  reminders: RecordCollection<Reminder>
  reminderId: string
}

export function ReminderEditor({ reminders, reminderId }: ReminderEditorProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const { t } = useTranslation()
  const nowMs = useNow()
  const paddingBottom = useBottomInset()
  const savedReminder = reminders.findRecord(reminderId)
  const [reminder, setReminder] = useState(savedReminder ?? createReminder(reminderId, nowMs))

  function updateReminder(changes: Partial<Reminder>): void {
    const updatedReminder = { ...reminder, ...changes }
    setReminder(updatedReminder)
    reminders.saveRecord(updatedReminder)
  }

  return (
    <>
      <EditorBar
        deleteLabel={t("disguise.reminders.delete")}
        canDelete={savedReminder !== undefined}
        onDelete={() => reminders.deleteRecords([reminder], t("disguise.reminders.deleted"))}
      />
      <KeyboardAwareScrollView
        bottomOffset={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.card}>
          <SystemTextInput
            label={t("disguise.reminders.titleField")}
            variant="headline"
            value={reminder.title}
            onChangeText={(title) => updateReminder({ title })}
            autoFocus={savedReminder === undefined}
            returnKeyType="done"
            style={styles.title}
          />
          <SystemTextInput
            label={t("disguise.reminders.detailsField")}
            value={reminder.details}
            onChangeText={(details) => updateReminder({ details })}
            multiline
            style={styles.details}
          />
        </View>
        <DeadlineFields reminder={reminder} nowMs={nowMs} onChange={updateReminder} />
      </KeyboardAwareScrollView>
    </>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { gap: 14, paddingHorizontal: 16, paddingTop: 4 },
    card: { paddingHorizontal: 16, borderRadius: 14, backgroundColor: palette.surface },
    title: { minHeight: 54, borderBottomWidth: 1, borderBottomColor: palette.fill },
    details: { minHeight: 48, marginVertical: 14, textAlignVertical: "top" },
  })
