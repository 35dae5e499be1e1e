import type { ReactElement } from "react"

import { reminderRecordType } from "@/core/disguise/reminders"

import { RecordNavigator } from "../components/RecordNavigator"
import type { TitleGestureProps } from "../components/TitleBar"
import { useRecords } from "../useRecords"
import { ReminderEditor } from "./ReminderEditor"
import { ReminderList } from "./ReminderList"

export function Reminders({ onTitleLongPress }: TitleGestureProps): ReactElement {
  const reminders = useRecords(reminderRecordType)

  return (
    <RecordNavigator
      renderList={(openEditor) => (
        <ReminderList
          reminders={reminders}
          onOpen={openEditor}
          onTitleLongPress={onTitleLongPress}
        />
      )}
      renderEditor={(reminderId) => (
        <ReminderEditor reminders={reminders} reminderId={reminderId} />
      )}
    />
  )
}
