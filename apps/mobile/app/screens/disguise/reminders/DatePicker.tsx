import { addDays } from "date-fns/addDays"
import { addMonths } from "date-fns/addMonths"
import { addWeeks } from "date-fns/addWeeks"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { formatIsoDate } from "@/core/disguise/reminders"

import { MonthGrid } from "./MonthGrid"
import { PresetChips } from "./PresetChips"
import { SystemIconButton } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"

interface DatePickerProps {
  /** An ISO date. */
  value: string
  nowMs: number
  onChange: (isoDate: string) => void
}

export function DatePicker({ value, nowMs, onChange }: DatePickerProps): ReactElement {
  const { t } = useTranslation()
  const [month, setMonth] = useState(parseISO(value))
  const presets = [
    { label: t("common.today"), value: formatIsoDate(nowMs) },
    { label: t("disguise.reminders.tomorrow"), value: formatIsoDate(addDays(nowMs, 1)) },
    { label: t("disguise.reminders.nextWeek"), value: formatIsoDate(addWeeks(nowMs, 1)) },
  ]

  function selectPreset(isoDate: string): void {
    setMonth(parseISO(isoDate))
    onChange(isoDate)
  }

  return (
    <>
      <PresetChips presets={presets} selectedValue={value} onSelect={selectPreset} />
      <View style={styles.header}>
        <SystemText variant="headline" aria-live="polite" style={styles.month}>
          {format(month, "MMMM yyyy")}
        </SystemText>
        <SystemIconButton
          icon={ChevronLeft}
          label={t("disguise.reminders.previousMonth")}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <SystemIconButton
          icon={ChevronRight}
          label={t("disguise.reminders.nextMonth")}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <MonthGrid
        month={month}
        selectedDay={parseISO(value)}
        nowMs={nowMs}
        onSelect={(day) => onChange(formatIsoDate(day))}
      />
    </>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 16, paddingVertical: 2 },
  month: { flex: 1 },
})
