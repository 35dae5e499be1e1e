import { type Colors, darkColors, lightColors } from "./palette"

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, xxxl: 48 }
const radius = { tile: 12, field: 16, card: 22, sheet: 30, pill: 999 }
const size = { touchTarget: 44, button: 54, row: 58 }

export const TRANSITION_MS = 250

export interface Theme {
  isDark: boolean
  colors: Colors
  spacing: typeof spacing
  radius: typeof radius
  size: typeof size
}

export const darkTheme: Theme = { isDark: true, colors: darkColors, spacing, radius, size }
export const lightTheme: Theme = { ...darkTheme, isDark: false, colors: lightColors }
