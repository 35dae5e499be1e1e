import { daysInWeek } from "date-fns/constants"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"

import { getLocalTimeMs, type Reminder } from "@/core/disguise/reminders"
import { formatLongDate, formatRelativeDay, formatTime } from "@/i18n/formatDate"
import { i18n } from "@/i18n/i18n"

/** Examples: `Yesterday`, `Tomorrow`, `Tuesday`, `15 January`. A weekday is always a coming one. */
export function formatDueDate(dueDate: string, nowMs: number): string {
  const timeMs = getLocalTimeMs(dueDate)
  const dayCount = differenceInCalendarDays(timeMs, nowMs)
  if (dayCount < -1 || dayCount >= daysInWeek) return formatLongDate(timeMs, nowMs)
  if (dayCount <= 0) return formatRelativeDay(timeMs, nowMs)
  return dayCount === 1 ? i18n.t("disguise.reminders.tomorrow") : format(timeMs, "EEEE")
}

export function formatDueTime(dueDate: string, dueMinute: number): string {
  return formatTime(getLocalTimeMs(dueDate, dueMinute))
}

export function formatDeadline({ dueDate, dueMinute }: Reminder, nowMs: number): string | null {
  if (dueDate === null) return null
  const day = formatDueDate(dueDate, nowMs)
  if (dueMinute === null) return day
  return i18n.t("disguise.reminders.dayAndTime", { day, time: formatDueTime(dueDate, dueMinute) })
}
