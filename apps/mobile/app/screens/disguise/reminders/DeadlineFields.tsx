import { addHours } from "date-fns/addHours"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Clock from "lucide-react-native/icons/clock"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { formatIsoDate, HOUR_MINUTES, type Reminder } from "@/core/disguise/reminders"

import { DatePicker } from "./DatePicker"
import { ExpandableField } from "./ExpandableField"
import { formatDueDate, formatDueTime } from "./formatDueDate"
import { TimePicker } from "./TimePicker"

type PickerName = "date" | "time"

interface DeadlineFieldsProps {
  reminder: Reminder
  nowMs: number
  onChange: (changes: Partial<Reminder>) => void
}

/** Opening an empty field fills it in with today, or with the next full hour. */
export function DeadlineFields({ reminder, nowMs, onChange }: DeadlineFieldsProps): ReactElement {
  const { t } = useTranslation()
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null)
  const nextHour = addHours(nowMs, 1)
  const dueDate = reminder.dueDate ?? formatIsoDate(nowMs)
  const dueMinute = reminder.dueMinute ?? nextHour.getHours() * HOUR_MINUTES

  function togglePicker(name: PickerName, changes: Partial<Reminder>): void {
    Keyboard.dismiss()
    setOpenPicker(openPicker === name ? null : name)
    onChange(changes)
  }

  function clearFields(changes: Partial<Reminder>): void {
    setOpenPicker(null)
    onChange(changes)
  }

  return (
    <>
      <ExpandableField
        icon={CalendarDays}
        label={t("disguise.reminders.date")}
        value={reminder.dueDate === null ? null : formatDueDate(dueDate, nowMs)}
        isExpanded={openPicker === "date"}
        onPress={() => togglePicker("date", { dueDate })}
        clearLabel={t("disguise.reminders.removeDate")}
        onClear={() => clearFields({ dueDate: null, dueMinute: null })}
      >
        <DatePicker
          value={dueDate}
          nowMs={nowMs}
          onChange={(date) => onChange({ dueDate: date })}
        />
      </ExpandableField>
      <ExpandableField
        icon={Clock}
        label={t("disguise.reminders.time")}
        value={reminder.dueMinute === null ? null : formatDueTime(dueDate, dueMinute)}
        isExpanded={openPicker === "time"}
        onPress={() =>
          togglePicker("time", { dueDate: reminder.dueDate ?? formatIsoDate(nextHour), dueMinute })
        }
        clearLabel={t("disguise.reminders.removeTime")}
        onClear={() => clearFields({ dueMinute: null })}
      >
        <TimePicker
          dueDate={dueDate}
          value={dueMinute}
          onChange={(minute) => onChange({ dueMinute: minute })}
        />
      </ExpandableField>
    </>
  )
}
