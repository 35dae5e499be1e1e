import { SHAKE_THRESHOLDS } from "@/core/settings/vaultSettings"

type Sensitivity = keyof typeof SHAKE_THRESHOLDS

export const SENSITIVITIES: Sensitivity[] = ["light", "firm", "hard"]

export function findSensitivity(threshold: number): Sensitivity {
  return SENSITIVITIES.find((name) => threshold <= SHAKE_THRESHOLDS[name]) ?? "hard"
}
