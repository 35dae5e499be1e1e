import type { ReactElement } from "react"
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const PRESSED_SCALE = 0.97
const PRESS_TIMING = { duration: 110 }

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

/** A button that shrinks while it is pressed and dims while it is disabled. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  return (
    <AnimatedPressable
      role="button"
      onPress={() => onPress?.()}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, props.disabled && styles.disabled, animatedStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ disabled: { opacity: 0.38 } })
