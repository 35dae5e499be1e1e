import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval"
import { endOfMonth } from "date-fns/endOfMonth"
import { endOfWeek } from "date-fns/endOfWeek"
import { format } from "date-fns/format"
import { isSameDay } from "date-fns/isSameDay"
import { isSameMonth } from "date-fns/isSameMonth"
import { startOfMonth } from "date-fns/startOfMonth"
import { startOfWeek } from "date-fns/startOfWeek"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { SystemPressable, TOUCH_TARGET } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"
import type { Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"

interface MonthGridProps {
  month: Date
  selectedDay: Date
  nowMs: number
  onSelect: (day: Date) => void
}

export function MonthGrid({ month, selectedDay, nowMs, onSelect }: MonthGridProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const weeks = eachWeekOfInterval({ start: startOfMonth(month), end: endOfMonth(month) })

  function renderDay(day: Date): ReactElement {
    if (!isSameMonth(day, month)) return <View key={day.getDay()} style={styles.cell} />
    const isSelected = isSameDay(day, selectedDay)

    return (
      <SystemPressable
        key={day.getDay()}
        role="radio"
        aria-checked={isSelected}
        aria-label={format(day, "EEEE d MMMM")}
        onPress={() => onSelect(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            isSameDay(day, nowMs) && styles.today,
            isSelected && styles.selectedDay,
          ]}
        >
          <SystemText color={isSelected ? "onAccent" : "primaryText"} maxFontSizeMultiplier={1.3}>
            {day.getDate()}
          </SystemText>
        </View>
      </SystemPressable>
    )
  }

  return (
    <>
      <View aria-hidden style={styles.week}>
        {listWeekDays(month).map((day) => (
          <SystemText
            key={day.getDay()}
            variant="caption"
            color="secondaryText"
            style={styles.weekday}
          >
            {format(day, "EEEEE")}
          </SystemText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week.getTime()} style={styles.week}>
          {listWeekDays(week).map(renderDay)}
        </View>
      ))}
    </>
  )
}

function listWeekDays(day: Date): Date[] {
  return eachDayOfInterval({ start: startOfWeek(day), end: endOfWeek(day) })
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    week: { flexDirection: "row" },
    weekday: { flex: 1, marginBottom: 4, textAlign: "center" },
    cell: { flex: 1, height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
    day: {
      width: 36,
      height: 36,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 18,
    },
    today: { borderWidth: 1.5, borderColor: palette.accent },
    selectedDay: { backgroundColor: palette.accent },
  })
