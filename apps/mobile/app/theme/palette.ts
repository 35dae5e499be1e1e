export const darkColors = {
  background: "#08060D",
  surface: "#15111C",
  surfaceRaised: "#1F1929",
  border: "#FFFFFF14",
  /** Inactive switch tracks, progress tracks and the sheet's handle. */
  track: "#FFFFFF29",
  primaryText: "#FAF6FC",
  secondaryText: "#ABA1B8",
  accent: "#FF6BC1",
  accentTint: "#FF6BC124",
  accentBorder: "#FF6BC152",
  onAccent: "#1B1322",
  action: "#E6FA8C",
  onAction: "#14170A",
  danger: "#FF8592",
  dangerTint: "#FF85921F",
  onDanger: "#2A070C",
  success: "#86EFC0",
  outgoingBubble: "#8E2468",
  onOutgoingBubble: "#FFFFFF",
  scrim: "#050308B8",
  shadow: "#00000073",
}

export type Colors = typeof darkColors
export type ColorName = keyof Colors

export const lightColors: Colors = {
  background: "#FAF7FB",
  surface: "#FFFFFF",
  surfaceRaised: "#F1EBF4",
  border: "#1E0A2817",
  track: "#1E0A282E",
  primaryText: "#1B1322",
  secondaryText: "#675C73",
  accent: "#BE1B79",
  accentTint: "#BE1B7917",
  accentBorder: "#BE1B7938",
  onAccent: "#FFFFFF",
  action: "#1B1322",
  onAction: "#E6FA8C",
  danger: "#BF2640",
  dangerTint: "#BF264012",
  onDanger: "#FFFFFF",
  success: "#0E7A50",
  outgoingBubble: "#8E2468",
  onOutgoingBubble: "#FFFFFF",
  scrim: "#1B132273",
  shadow: "#1E0A282E",
}

/** The same in both themes. */
export const fixedColors = {
  glowPink: "#FF4DB3",
  glowViolet: "#8B4DFF",
  emblemLight: "#FFA9DC",
  emblemMiddle: "#EE44AA",
  emblemDark: "#6E1A78",
  switchThumb: "#FFFFFF",
  /** Behind and on top of photos and videos. */
  mediaBackground: "#000000",
  mediaScrim: "#0000009E",
  onMedia: "#FFFFFF",
  avatarText: "#1B1322",
}

export const avatarColors = ["#FFC1E3", "#CBC0FF", "#B9EFD7", "#FFDDA6", "#B8E0FF", "#F3F7A8"]
