import type { ReactElement, Ref } from "react"
import { StyleSheet, Text, TextInput, type TextInputProps, type TextProps } from "react-native"

import type { Palette } from "../palette"
import { usePalette } from "../usePalette"

const MAX_FONT_SCALE = 1.6

export type PaletteColor = Exclude<keyof Palette, "scheme">

interface SystemTextProps extends TextProps {
  variant?: keyof typeof variants
  color?: PaletteColor
}

/** Text in the phone's own font. */
export function SystemText({
  variant = "body",
  color = "primaryText",
  style,
  ...props
}: SystemTextProps): ReactElement {
  const palette = usePalette()

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], { color: palette[color] }, style]}
      {...props}
    />
  )
}

interface SystemTextInputProps extends TextInputProps {
  label: string
  variant?: keyof typeof variants
  ref?: Ref<TextInput>
}

export function SystemTextInput({
  label,
  variant = "body",
  style,
  ...props
}: SystemTextInputProps): ReactElement {
  const palette = usePalette()

  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.tint}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], { color: palette.primaryText, padding: 0 }, style]}
      {...props}
    />
  )
}

const variants = StyleSheet.create({
  largeTitle: { fontSize: 34, fontWeight: "700", letterSpacing: -0.5 },
  title: { fontSize: 21, fontWeight: "600" },
  headline: { fontSize: 17, fontWeight: "600" },
  body: { fontSize: 17 },
  subhead: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13 },
})
