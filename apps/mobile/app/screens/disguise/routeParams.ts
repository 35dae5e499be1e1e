import type { DisguiseName } from "./palette"

export type DisguiseRouteParams = {
  Disguise: undefined
  PrefilledLock: { digitCount: number }
  DisguiseSettings: undefined
  DisguiseRehearsal: { disguise: DisguiseName }
}
