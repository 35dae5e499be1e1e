import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native"

import { usePalette } from "../usePalette"
import { type PaletteColor, SystemText } from "./SystemText"

export const TOUCH_TARGET = 44

interface SystemPressableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
}

/** Dims while it is pressed, like a stock control. */
export function SystemPressable({ style, ...props }: SystemPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  )
}

interface SystemButtonProps extends SystemPressableProps {
  label: string
  icon?: LucideIcon
  color?: PaletteColor
}

export function SystemButton({
  label,
  icon: Icon,
  color = "tint",
  style,
  ...props
}: SystemButtonProps): ReactElement {
  const palette = usePalette()

  return (
    <SystemPressable style={[styles.button, styles.labelled, style]} {...props}>
      {Icon && <Icon color={palette[color]} size={24} />}
      <SystemText variant="headline" color={color}>
        {label}
      </SystemText>
    </SystemPressable>
  )
}

export function SystemIconButton({
  label,
  icon: Icon,
  color = "tint",
  style,
  ...props
}: SystemButtonProps & { icon: LucideIcon }): ReactElement {
  const palette = usePalette()

  return (
    <SystemPressable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon color={palette[color]} size={23} />
    </SystemPressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  labelled: { flexDirection: "row", gap: 6, paddingHorizontal: 10 },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.3 },
})
