import { createContext, useContext } from "react"
import { useStore } from "zustand"

import type { UnlockedVault } from "@/core/session/unlockedVault"
import type { VaultSettings } from "@/core/settings/vaultSettings"

export const UnlockedVaultContext = createContext<UnlockedVault | null>(null)

export function useVault(): UnlockedVault {
  const vault = useContext(UnlockedVaultContext)
  if (!vault) throw new Error("useVault was called while no vault is unlocked")
  return vault
}

export function useVaultSettings(): VaultSettings {
  return useStore(useVault().settings.store)
}
