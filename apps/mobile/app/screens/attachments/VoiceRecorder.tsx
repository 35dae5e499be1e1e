import ArrowUp from "lucide-react-native/icons/arrow-up"
import Mic from "lucide-react-native/icons/mic"
import { type ReactElement, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { useStore } from "zustand"

import { IconButton } from "@/components/IconButton"
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation"

import type { SendTarget } from "./sendTarget"
import { LevelHalo } from "./voice/LevelHalo"
import { RecordingBar } from "./voice/RecordingBar"
import { HOLD_DELAY_MS, useHoldGesture } from "./voice/useHoldGesture"
import { useVoiceRecording } from "./voice/useVoiceRecording"

const HELD_SCALE = 1.25
const GROW_TIMING = { duration: 140 }

interface VoiceRecorderProps extends SendTarget {
  onRecordingChange: (isRecording: boolean) => void
}

/**
 * The microphone button, and a bar that covers the composer while it records. Holding records until
 * release. A tap, which is also what a screen reader does, records until Send or Discard.
 */
export function VoiceRecorder({ onRecordingChange, ...target }: VoiceRecorderProps): ReactElement {
  const { t } = useTranslation()
  const { store, startRecording, sendRecording, discardRecording } = useVoiceRecording(target)
  const isActive = useStore(store, ({ status }) => status !== "idle")
  const { gesture, isHeld, slideOffset } = useHoldGesture(!isActive, {
    hold: startRecording,
    release: sendRecording,
    slideToCancel: discardRecording,
    // A note that has begun is kept, with Send and Discard.
    interrupt: () => !isActive && discardRecording(),
  })
  const heldStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: slideOffset.get() },
      { scale: withTiming(isHeld ? HELD_SCALE : 1, GROW_TIMING) },
    ],
  }))

  useLeaveConfirmation(isActive, t("attachments.voice.leave", { returnObjects: true }))
  const reportRecordingChange = useEffectEvent(onRecordingChange)
  useEffect(() => {
    if (!isActive) return undefined
    reportRecordingChange(true)
    return () => reportRecordingChange(false)
  }, [isActive])

  return (
    <>
      {isActive && (
        <RecordingBar
          store={store}
          isHeld={isHeld}
          slideOffset={slideOffset}
          onDiscard={discardRecording}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Animated.View style={heldStyle}>
            {isActive && isHeld && <LevelHalo store={store} />}
            <RecordButton
              isSend={isActive && !isHeld}
              onPress={isActive ? sendRecording : startRecording}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </>
  )
}

function RecordButton({ isSend, onPress }: { isSend: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation()

  return (
    <IconButton
      isPrimary
      icon={isSend ? ArrowUp : Mic}
      label={t(isSend ? "attachments.voice.send" : "attachments.voice.record")}
      accessibilityHint={isSend ? undefined : t("attachments.voice.recordHint")}
      onPress={onPress}
      // The gesture handles a hold. This handler only keeps it from also counting as a tap.
      onLongPress={isSend ? undefined : () => undefined}
      delayLongPress={HOLD_DELAY_MS}
    />
  )
}
