import History from "lucide-react-native/icons/history"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"

import { formatValue } from "@/core/disguise/calculator/formatExpression"
import type { CalculatorHistory } from "@/core/disguise/calculator/history"

import { SystemButton, SystemPressable } from "../components/SystemButton"
import { SystemEmptyState } from "../components/SystemEmptyState"
import { SystemText } from "../components/SystemText"
import type { Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"

interface HistoryPanelProps {
  history: CalculatorHistory
  onSelect: (value: string) => void
  onClear: () => void
}

export function HistoryPanel({ history, onSelect, onClear }: HistoryPanelProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const { t } = useTranslation()

  if (history.calculations.length === 0) {
    return (
      <View style={[styles.panel, styles.emptyPanel]}>
        <SystemEmptyState
          icon={History}
          title={t("disguise.calculator.emptyHistory.title")}
          message={t("disguise.calculator.emptyHistory.message")}
        />
      </View>
    )
  }

  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.list}>
        {history.calculations.map(({ expression, value }, index) => (
          <SystemPressable
            key={index}
            aria-label={t("disguise.calculator.calculation", {
              expression,
              result: formatValue(value),
            })}
            onPress={() => onSelect(value)}
            style={styles.row}
          >
            <SystemText color="secondaryText" style={styles.expression}>
              {expression}
            </SystemText>
            <SystemText style={styles.result}>{formatValue(value)}</SystemText>
          </SystemPressable>
        ))}
      </ScrollView>
      <SystemButton
        label={t("disguise.calculator.clearHistory")}
        onPress={onClear}
        style={styles.clearButton}
      />
    </View>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: { flex: 1, overflow: "hidden", borderRadius: 24, backgroundColor: palette.surface },
    emptyPanel: { paddingTop: 48 },
    list: { paddingVertical: 8 },
    row: { gap: 2, paddingHorizontal: 20, paddingVertical: 10 },
    expression: { textAlign: "right" },
    result: { fontSize: 24, textAlign: "right" },
    clearButton: { minHeight: 52, borderTopWidth: 1, borderTopColor: palette.fill },
  })
