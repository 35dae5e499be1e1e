export type HapticEffect = "key" | "selection" | "success" | "failure"

export interface Haptics {
  playEffect(effect: HapticEffect): void
}
