import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { isSameYear } from "date-fns/isSameYear"

import { i18n } from "./i18n"

const WEEK_DAYS = 7
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" })

/** Uses the 12-hour or 24-hour clock of the phone's locale. */
export function formatTime(timeMs: number): string {
  return timeFormat.format(timeMs)
}

/** Examples: `14 August`, `14 August 2024`. */
export function formatLongDate(timeMs: number, nowMs: number): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? "d MMMM" : "d MMMM yyyy")
}

/** Example: `2 Jan, 21:10`. */
export function formatDateTime(timeMs: number, nowMs: number): string {
  return `${formatShortDate(timeMs, nowMs)}, ${formatTime(timeMs)}`
}

/** Examples: `Today`, `Yesterday`, `Monday`, `3 Jan`. */
export function formatRelativeDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs)
  if (dayCount === 0) return i18n.t("common.today")
  if (dayCount === 1) return i18n.t("common.yesterday")
  return dayCount > 0 && dayCount < WEEK_DAYS
    ? format(timeMs, "EEEE")
    : formatShortDate(timeMs, nowMs)
}

/** For list rows: the time for today, and the day otherwise. */
export function formatTimeOrDay(timeMs: number, nowMs: number): string {
  return differenceInCalendarDays(nowMs, timeMs) === 0
    ? formatTime(timeMs)
    : formatRelativeDay(timeMs, nowMs)
}

function formatShortDate(timeMs: number, nowMs: number): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? "d MMM" : "d MMM yyyy")
}
