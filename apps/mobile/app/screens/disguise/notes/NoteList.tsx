import { FlashList } from "@shopify/flash-list"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import Search from "lucide-react-native/icons/search"
import SquarePen from "lucide-react-native/icons/square-pen"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { useFloatingBarInset } from "@/components/layout/insets"
import { type Note, searchNotes } from "@/core/disguise/notes"
import { useNow } from "@/hooks/useNow"

import { FloatingButton } from "../components/FloatingButton"
import { SystemIconButton, TOUCH_TARGET } from "../components/SystemButton"
import { SystemEmptyState } from "../components/SystemEmptyState"
import { SystemTextInput } from "../components/SystemText"
import { TitleBar, type TitleGestureProps } from "../components/TitleBar"
import type { Palette } from "../palette"
import { usePalette, usePaletteStyles } from "../usePalette"
import type { RecordCollection } from "../useRecords"
import { NoteCard } from "./NoteCard"

interface NoteListProps extends TitleGestureProps {
  notes: RecordCollection<Note>
  onOpen: (noteId: string) => void
}

export function NoteList({ notes, onOpen, onTitleLongPress }: NoteListProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const paddingBottom = useFloatingBarInset()
  const [query, setQuery] = useState("")
  const matches = searchNotes(notes.records, query)
  const emptyReason = query.trim() === "" ? "empty" : "noMatches"

  function createNote(): void {
    setQuery("")
    onOpen(notes.generateRecordId())
  }

  return (
    <>
      <TitleBar title={t("disguise.names.notes")} onTitleLongPress={onTitleLongPress} />
      <SearchField query={query} onChange={setQuery} />
      {matches.length === 0 ? (
        <SystemEmptyState
          icon={emptyReason === "empty" ? NotebookPen : Search}
          title={t(`disguise.notes.${emptyReason}.title`)}
          message={t(`disguise.notes.${emptyReason}.message`)}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={({ id }) => id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item: note }) => (
            <NoteCard
              note={note}
              nowMs={nowMs}
              onPress={() => onOpen(note.id)}
              onDelete={() => notes.deleteRecords([note], t("disguise.notes.deleted"))}
            />
          )}
        />
      )}
      <FloatingButton icon={SquarePen} label={t("disguise.notes.create")} onPress={createNote} />
    </>
  )
}

interface SearchFieldProps {
  query: string
  onChange: (query: string) => void
}

function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const palette = usePalette()
  const { t } = useTranslation()

  return (
    <View style={styles.field}>
      <Search color={palette.secondaryText} size={19} />
      <SystemTextInput
        label={t("common.search")}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== "" && (
        <SystemIconButton
          icon={X}
          label={t("common.clearSearch")}
          color="secondaryText"
          onPress={() => onChange("")}
        />
      )}
    </View>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: {
      flexDirection: "row",
      alignItems: "center",
      gap: 8,
      marginHorizontal: 20,
      marginTop: 2,
      marginBottom: 14,
      paddingLeft: 13,
      borderRadius: 12,
      backgroundColor: palette.fill,
    },
    input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
  })
