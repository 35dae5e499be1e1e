import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { clamp } from "react-native-reanimated"

import { formatDuration } from "@/i18n/formatQuantity"

const STEP_FRACTION = 0.1
/** Shorter than the bubble's swipe to reply, so that a drag here seeks instead. */
const DRAG_THRESHOLD = 6
/** Shorter than the bubble's long press. */
const MAX_TAP_MS = 250

interface SeekAreaProps {
  width: number
  positionSec: number
  durationSec: number
  /** Spoken instead of the position. */
  statusText: string | undefined
  isDisabled: boolean
  /** Receives null when the drag ends. */
  onDrag: (fraction: number | null) => void
  onSeek: (fraction: number) => void
  children: ReactNode
}

/** Makes a waveform a slider: by tap, by drag, and by a screen reader's swipe up or down. */
export function SeekArea(props: SeekAreaProps): ReactElement {
  const { width, positionSec, durationSec, statusText, isDisabled, onDrag, onSeek } = props
  const { t } = useTranslation()
  const getFraction = ({ x }: { x: number }): number => clamp(x / width, 0, 1)
  const seekToTouch = (touch: { x: number }, isCompleted: boolean): void => {
    if (isCompleted) onSeek(getFraction(touch))
  }
  const tap = Gesture.Tap().enabled(!isDisabled).maxDuration(MAX_TAP_MS).maxDistance(DRAG_THRESHOLD)
  const drag = Gesture.Pan().enabled(!isDisabled).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
  const gesture = Gesture.Race(
    tap.runOnJS(true).onEnd(seekToTouch),
    drag
      .runOnJS(true)
      .onUpdate((touch) => onDrag(getFraction(touch)))
      .onEnd(seekToTouch)
      .onFinalize(() => onDrag(null)),
  )

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? STEP_FRACTION : -STEP_FRACTION
    if (!isDisabled) onSeek(clamp(positionSec / (durationSec || 1) + step, 0, 1))
  }

  const times = { position: formatDuration(positionSec), duration: formatDuration(durationSec) }
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t("attachments.voice.position")}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(Math.min(positionSec, durationSec))}
        aria-valuetext={statusText ?? t("attachments.voice.positionValue", times)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={seekByStep}
        style={[styles.area, { width }]}
      >
        {props.children}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ area: { paddingTop: 9, paddingBottom: 5 } })
