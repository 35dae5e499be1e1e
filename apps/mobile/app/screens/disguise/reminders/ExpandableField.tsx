import type { LucideIcon } from "lucide-react-native"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { SystemIconButton, SystemPressable } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"
import type { Palette } from "../palette"
import { usePalette, usePaletteStyles } from "../usePalette"

interface ExpandableFieldProps {
  icon: LucideIcon
  label: string
  value: string | null
  isExpanded: boolean
  onPress: () => void
  clearLabel: string
  onClear: () => void
  children: ReactNode
}

export function ExpandableField(props: ExpandableFieldProps): ReactElement {
  const { icon: Icon, label, value, isExpanded, onPress, clearLabel, onClear, children } = props
  const styles = usePaletteStyles(createStyles)
  const palette = usePalette()
  const { t } = useTranslation()

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <SystemPressable
          aria-expanded={isExpanded}
          onPress={onPress}
          style={[styles.summary, value === null && styles.emptySummary]}
        >
          <Icon color={palette.tint} size={22} />
          <SystemText>{label}</SystemText>
          <SystemText color={value === null ? "secondaryText" : "tint"} style={styles.value}>
            {value ?? t("disguise.reminders.notSet")}
          </SystemText>
        </SystemPressable>
        {value !== null && (
          <SystemIconButton icon={X} label={clearLabel} color="secondaryText" onPress={onClear} />
        )}
      </View>
      {isExpanded && <View style={styles.picker}>{children}</View>}
    </View>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { borderRadius: 14, backgroundColor: palette.surface },
    header: { minHeight: 54, flexDirection: "row" },
    summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 16 },
    emptySummary: { paddingRight: 16 },
    value: { flex: 1, textAlign: "right" },
    picker: { paddingBottom: 8, borderTopWidth: 1, borderTopColor: palette.fill },
  })
