import { useStore } from "zustand"

import { isBiometricUnlockEnabled } from "@/core/auth/biometricUnlock"
import { useVault } from "@/hooks/useVault"

export function useIsBiometricUnlockEnabled(): boolean {
  const vault = useVault()
  return useStore(vault.biometricState.store, () => isBiometricUnlockEnabled(vault))
}
