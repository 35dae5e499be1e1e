import Reply from "lucide-react-native/icons/reply"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { useServices } from "@/hooks/useSession"
import { useTheme } from "@/theme/context"

const ACTIVATION_DISTANCE = 16
const MAX_VERTICAL_DRIFT = 12
const REPLY_DISTANCE = 56
const MAX_DISTANCE = 80
/** Left to the system's back gesture. */
const SCREEN_EDGE_WIDTH = 24

interface SwipeToReplyProps {
  isEnabled: boolean
  onReply: () => void
  children: ReactNode
}

export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const { colors, spacing } = useTheme()
  const { haptics } = useServices()
  const offset = useSharedValue(0)
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(1, offset.get() / REPLY_DISTANCE)
    return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] }
  })

  function startReply(): void {
    haptics.playEffect("selection")
    onReply()
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ left: -SCREEN_EDGE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, MAX_DISTANCE)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(startReply)
      offset.set(withTiming(0))
    })

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.icon, { left: spacing.xl }, iconStyle]}>
          <Reply color={colors.accent} size={22} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  icon: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
})
