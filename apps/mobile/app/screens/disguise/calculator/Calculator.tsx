import CalculatorIcon from "lucide-react-native/icons/calculator"
import History from "lucide-react-native/icons/history"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { useBottomInset } from "@/components/layout/insets"
import {
  addCalculation,
  EMPTY_HISTORY,
  historyRecordType,
} from "@/core/disguise/calculator/history"
import { useBackButton } from "@/hooks/useBackButton"

import { SystemIconButton } from "../components/SystemButton"
import { useRecords } from "../useRecords"
import { CalculatorDisplay } from "./CalculatorDisplay"
import { HistoryPanel } from "./HistoryPanel"
import { Keypad, KEYPAD_HEIGHT_RATIO } from "./Keypad"
import { type PinEntryHandler, useCalculator } from "./useCalculator"

const GUTTER = 20

export function Calculator({ onPinEntry }: { onPinEntry: PinEntryHandler }): ReactElement {
  const { t } = useTranslation()
  const contentWidth = useWindowDimensions().width - 2 * GUTTER
  const paddingBottom = useBottomInset()
  const [isHistoryOpen, setHistoryOpen] = useState(false)
  const { records, saveRecord } = useRecords(historyRecordType)
  const [history = EMPTY_HISTORY] = records
  const { state, pressKey, recallValue } = useCalculator({
    onPinEntry,
    onEvaluate: (evaluatedState) => saveRecord(addCalculation(history, evaluatedState)),
  })
  useBackButton(() => setHistoryOpen(false), isHistoryOpen)

  function selectValue(value: string): void {
    recallValue(value)
    setHistoryOpen(false)
  }

  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <SystemIconButton
        icon={isHistoryOpen ? CalculatorIcon : History}
        label={t(isHistoryOpen ? "disguise.calculator.keypad" : "disguise.calculator.history")}
        onPress={() => setHistoryOpen(!isHistoryOpen)}
        style={styles.historyButton}
      />
      <CalculatorDisplay state={state} width={contentWidth} />
      <View style={[styles.panel, { height: contentWidth * KEYPAD_HEIGHT_RATIO }]}>
        {isHistoryOpen ? (
          <HistoryPanel
            history={history}
            onSelect={selectValue}
            onClear={() => saveRecord(EMPTY_HISTORY)}
          />
        ) : (
          <Keypad onPress={pressKey} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: GUTTER },
  historyButton: { alignSelf: "flex-end", marginRight: -10 },
  panel: { flexShrink: 1 },
})
