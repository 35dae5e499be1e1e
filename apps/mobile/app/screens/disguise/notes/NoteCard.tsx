import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { type Note, summarizeNote } from "@/core/disguise/notes"
import { formatTimeOrDay } from "@/i18n/formatDate"

import { SwipeToDelete } from "../components/SwipeToDelete"
import { SystemPressable } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"

interface NoteCardProps {
  note: Note
  nowMs: number
  onPress: () => void
  onDelete: () => void
}

export function NoteCard({ note, nowMs, onPress, onDelete }: NoteCardProps): ReactElement {
  const { heading, preview } = summarizeNote(note)

  return (
    <SwipeToDelete key={note.id} onPress={onPress} onDelete={onDelete} style={styles.card}>
      {(handlePress) => (
        <SystemPressable onPress={handlePress} style={styles.content}>
          <View style={styles.header}>
            <SystemText variant="headline" numberOfLines={1} style={styles.heading}>
              {heading}
            </SystemText>
            <SystemText variant="caption" color="secondaryText">
              {formatTimeOrDay(note.updatedAt, nowMs)}
            </SystemText>
          </View>
          {preview !== "" && (
            <SystemText variant="subhead" color="secondaryText" numberOfLines={2}>
              {preview}
            </SystemText>
          )}
        </SystemPressable>
      )}
    </SwipeToDelete>
  )
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 20, marginBottom: 10, borderRadius: 14 },
  content: { gap: 3, paddingHorizontal: 16, paddingVertical: 14 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  heading: { flex: 1 },
})
