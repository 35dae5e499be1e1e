import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics"

import type { HapticEffect, Haptics } from "@/services/haptics"

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  key: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
}

export const nativeHaptics: Haptics = { playEffect: (effect) => void EFFECTS[effect]() }
