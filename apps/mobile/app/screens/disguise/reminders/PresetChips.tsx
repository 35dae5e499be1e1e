import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { SystemPressable } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"
import type { Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"

interface PresetChipsProps<Value> {
  presets: { label: string; value: Value }[]
  selectedValue: Value
  onSelect: (value: Value) => void
}

export function PresetChips<Value>({
  presets,
  selectedValue,
  onSelect,
}: PresetChipsProps<Value>): ReactElement {
  const styles = usePaletteStyles(createStyles)

  return (
    <View style={styles.row}>
      {presets.map(({ label, value }) => (
        <SystemPressable
          key={label}
          role="radio"
          aria-checked={value === selectedValue}
          hitSlop={4}
          onPress={() => onSelect(value)}
          style={[styles.chip, value === selectedValue && styles.selectedChip]}
        >
          <SystemText
            variant="subhead"
            color={value === selectedValue ? "onAccent" : "primaryText"}
          >
            {label}
          </SystemText>
        </SystemPressable>
      ))}
    </View>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: 8, padding: 12, paddingBottom: 4 },
    chip: {
      flexGrow: 1,
      minHeight: 38,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: 8,
      borderRadius: 10,
      backgroundColor: palette.fill,
    },
    selectedChip: { backgroundColor: palette.accent },
  })
