import { darkColors } from "@/theme/palette"

/** Content on the outgoing bubble, whose color is the same in both themes. */
export const outgoingColors = {
  primaryText: darkColors.onOutgoingBubble,
  secondaryText: "#F6D9EB",
  accent: darkColors.onOutgoingBubble,
  danger: "#FFDDE0",
  track: "#FFFFFF61",
  action: darkColors.action,
  onAction: darkColors.onAction,
}
