import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { DAY_MINUTES, HOUR_MINUTES } from "@/core/disguise/reminders"

import { formatDueTime } from "./formatDueDate"
import { PresetChips } from "./PresetChips"
import { SystemIconButton } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"

const PRESET_HOURS = [9, 13, 18]
const STEP_MINUTES = { hour: HOUR_MINUTES, minute: 5 }

interface TimePickerProps {
  dueDate: string
  /** Minutes after midnight. */
  value: number
  onChange: (minute: number) => void
}

export function TimePicker({ dueDate, value, onChange }: TimePickerProps): ReactElement {
  const presets = PRESET_HOURS.map((hour) => ({
    label: formatDueTime(dueDate, hour * HOUR_MINUTES),
    value: hour * HOUR_MINUTES,
  }))
  // Splitting the formatted time keeps the locale's 12-hour or 24-hour clock.
  const [hourText = "", minuteText = ""] = formatDueTime(dueDate, value).split(/[:.](.+)/)

  function shiftTime(minuteCount: number): void {
    onChange((value + minuteCount + DAY_MINUTES) % DAY_MINUTES)
  }

  return (
    <>
      <PresetChips presets={presets} selectedValue={value} onSelect={onChange} />
      <View style={styles.steppers}>
        <Stepper unit="hour" text={hourText} onStep={shiftTime} />
        <SystemText aria-hidden style={styles.digits}>
          :
        </SystemText>
        <Stepper unit="minute" text={minuteText} onStep={shiftTime} />
      </View>
    </>
  )
}

interface StepperProps {
  unit: keyof typeof STEP_MINUTES
  text: string
  onStep: (minuteCount: number) => void
}

function Stepper({ unit, text, onStep }: StepperProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View style={styles.stepper}>
      <SystemIconButton
        icon={ChevronUp}
        label={t(`disguise.reminders.${unit}.increase`)}
        onPress={() => onStep(STEP_MINUTES[unit])}
      />
      <SystemText aria-live="polite" style={styles.digits}>
        {text}
      </SystemText>
      <SystemIconButton
        icon={ChevronDown}
        label={t(`disguise.reminders.${unit}.decrease`)}
        onPress={() => onStep(-STEP_MINUTES[unit])}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  steppers: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  stepper: { minWidth: 64 },
  digits: { fontSize: 36, fontVariant: ["tabular-nums"], textAlign: "center" },
})
