import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { useTheme } from "@/theme/context"
import type { ColorName } from "@/theme/palette"
import { type TextVariant, typography } from "@/theme/typography"

/** Titles and digits are large already, so they follow the system's text size less far. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  title: 1.4,
  digits: 1.3,
}
const DEFAULT_MAX_FONT_SCALE = 2
const SECONDARY_VARIANTS: TextVariant[] = ["caption", "overline"]

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

export function Text({
  variant = "body",
  color,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme()
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? "secondaryText" : "primaryText"

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  )
}
