import type { Stroke } from "@/core/disguise/sketches"
import type { Disguise } from "@/core/settings/deviceSettings"

export type DisguiseName = Exclude<Disguise, "none">
export type ColorScheme = "light" | "dark"

export interface Palette {
  scheme: ColorScheme
  background: string
  surface: string
  /** Fields, chips and dividers. */
  fill: string
  primaryText: string
  secondaryText: string
  /** For text and icons. */
  tint: string
  /** For filled buttons, with `onAccent` on top. */
  accent: string
  onAccent: string
  danger: string
}

const light = { scheme: "light", surface: "#FFFFFF", danger: "#C62F22" } as const
const dark = { scheme: "dark", danger: "#FF7A6E" } as const
const lightBlue = { tint: "#1463DE", accent: "#1463DE", onAccent: "#FFFFFF" }
const darkBlue = { tint: "#62A3FF", accent: "#62A3FF", onAccent: "#06142B" }

export const palettes: Record<DisguiseName, Record<ColorScheme, Palette>> = {
  calculator: {
    light: {
      ...light,
      background: "#F3F3F5",
      fill: "#DADAE0",
      primaryText: "#17171A",
      secondaryText: "#64646C",
      tint: "#995700",
      accent: "#FFB020",
      onAccent: "#1F1400",
    },
    dark: {
      ...dark,
      background: "#0B0B0C",
      surface: "#26262A",
      fill: "#3F3F45",
      primaryText: "#F7F7F8",
      secondaryText: "#A0A0A7",
      tint: "#FFB020",
      accent: "#FFB020",
      onAccent: "#1F1400",
    },
  },
  notes: {
    light: {
      ...light,
      background: "#F7F4EC",
      fill: "#ECE8DC",
      primaryText: "#211E16",
      secondaryText: "#686253",
      tint: "#8A6100",
      accent: "#FFD65C",
      onAccent: "#211E16",
    },
    dark: {
      ...dark,
      background: "#15140F",
      surface: "#25231C",
      fill: "#2F2C23",
      primaryText: "#F5F2E8",
      secondaryText: "#AFA996",
      tint: "#FFD65C",
      accent: "#FFD65C",
      onAccent: "#211E16",
    },
  },
  reminders: {
    light: {
      ...light,
      ...lightBlue,
      background: "#F2F4F8",
      fill: "#E5E8EF",
      primaryText: "#14181F",
      secondaryText: "#5E6777",
    },
    dark: {
      ...dark,
      ...darkBlue,
      background: "#0D1015",
      surface: "#1B2028",
      fill: "#2B323D",
      primaryText: "#F1F4F9",
      secondaryText: "#9CA6B6",
    },
  },
  sketch: {
    light: {
      ...light,
      ...lightBlue,
      background: "#FBF8F1",
      fill: "#E7E2D6",
      primaryText: "#26262B",
      secondaryText: "#6A675F",
    },
    dark: {
      ...dark,
      ...darkBlue,
      background: "#19191B",
      surface: "#2B2B2F",
      fill: "#3D3D43",
      primaryText: "#F3F1EC",
      secondaryText: "#A9A7A1",
    },
  },
}

export const operatorKeyColors: Record<ColorScheme, string> = { light: "#FFE9C0", dark: "#3A2B10" }

export const strokeColors: Record<ColorScheme, Record<Stroke["color"], string>> = {
  light: {
    paper: palettes.sketch.light.background,
    ink: palettes.sketch.light.primaryText,
    red: "#D9472F",
    orange: "#F5A623",
    green: "#2E9E5B",
    blue: "#1F6FEB",
    purple: "#8A4FD8",
  },
  dark: {
    paper: palettes.sketch.dark.background,
    ink: palettes.sketch.dark.primaryText,
    red: "#F2664F",
    orange: "#F9B440",
    green: "#48C07A",
    blue: "#5A9BFF",
    purple: "#AC7CF2",
  },
}

export const FLOATING_SHADOW = "0 4px 18px rgba(0, 0, 0, 0.14)"
