import type { ReactElement } from "react"

import { noteRecordType } from "@/core/disguise/notes"

import { RecordNavigator } from "../components/RecordNavigator"
import type { TitleGestureProps } from "../components/TitleBar"
import { useRecords } from "../useRecords"
import { NoteEditor } from "./NoteEditor"
import { NoteList } from "./NoteList"

export function Notes({ onTitleLongPress }: TitleGestureProps): ReactElement {
  const notes = useRecords(noteRecordType)

  return (
    <RecordNavigator
      renderList={(openEditor) => (
        <NoteList notes={notes} onOpen={openEditor} onTitleLongPress={onTitleLongPress} />
      )}
      renderEditor={(noteId) => <NoteEditor notes={notes} noteId={noteId} />}
    />
  )
}
