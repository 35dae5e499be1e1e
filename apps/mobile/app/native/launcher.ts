import { Platform } from "react-native"

import type { Launcher } from "@/services/launcher"

import { AlcoveSystem } from "../../modules/alcove-system"

export const nativeLauncher: Launcher = {
  canChangeName: Platform.OS === "android",
  listEnabledIcons: () => AlcoveSystem.listEnabledIcons(),
  enableIcon: (name) => AlcoveSystem.enableIcon(name),
  disableIcon: (name) => AlcoveSystem.disableIcon(name),
  moveToBackground: () => AlcoveSystem.moveTaskToBack(),
}
