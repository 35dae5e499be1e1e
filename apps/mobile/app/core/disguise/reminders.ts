import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"
import { setMinutes } from "date-fns/setMinutes"
import { z } from "zod"

import type { RecordType } from "./RecordStore"

const GROUP_NAMES = ["overdue", "today", "upcoming", "completed"] as const

export const HOUR_MINUTES = 60
export const DAY_MINUTES = 24 * HOUR_MINUTES

/** The due date and time are local, so they stay as entered when the time zone changes. */
const reminderSchema = z.object({
  id: z.string(),
  title: z.string(),
  details: z.string(),
  dueDate: z.iso.date().nullable(),
  /** Minutes after midnight; null means any time that day. */
  dueMinute: z.int().nullable(),
  createdAt: z.number(),
  completedAt: z.number().nullable(),
})

export type Reminder = z.output<typeof reminderSchema>

export interface ReminderGroup {
  name: (typeof GROUP_NAMES)[number]
  reminders: Reminder[]
}

export const reminderRecordType: RecordType<Reminder> = {
  keyPrefix: "reminders/",
  schema: reminderSchema,
  isBlank: ({ title, details, dueDate }) => (title + details).trim() === "" && dueDate === null,
}

export function createReminder(id: string, createdAt: number): Reminder {
  return {
    id,
    title: "",
    details: "",
    dueDate: null,
    dueMinute: null,
    createdAt,
    completedAt: null,
  }
}

export function formatIsoDate(date: Date | number): string {
  return format(date, "yyyy-MM-dd")
}

export function getLocalTimeMs(isoDate: string, minute = 0): number {
  return setMinutes(parseISO(isoDate), minute).getTime()
}

/** Returns the groups that have reminders. A reminder without a date stays in Today. */
export function groupReminders(reminders: Reminder[], nowMs: number): ReminderGroup[] {
  const today = formatIsoDate(nowMs)

  function getGroupName(reminder: Reminder): ReminderGroup["name"] {
    if (reminder.completedAt !== null) return "completed"
    if (getDeadlineMs(reminder) <= nowMs) return "overdue"
    return (reminder.dueDate ?? today) === today ? "today" : "upcoming"
  }

  return GROUP_NAMES.map((name) => ({
    name,
    reminders: reminders
      .filter((reminder) => getGroupName(reminder) === name)
      .sort(compareReminders),
  })).filter((group) => group.reminders.length > 0)
}

function compareReminders(first: Reminder, second: Reminder): number {
  return (
    (second.completedAt ?? 0) - (first.completedAt ?? 0) ||
    getDeadlineMs(first) - getDeadlineMs(second) ||
    first.createdAt - second.createdAt
  )
}

function getDeadlineMs({ dueDate, dueMinute }: Reminder): number {
  return dueDate ? getLocalTimeMs(dueDate, dueMinute ?? DAY_MINUTES) : Number.MAX_SAFE_INTEGER
}
