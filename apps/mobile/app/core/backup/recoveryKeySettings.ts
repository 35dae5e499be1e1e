import { getBackupState, updateBackupState } from "./backupState"
import { generateRecoveryKey } from "./recoveryKey"
import type { VaultContext } from "../session/context"

/**
 * Returns the key to display during set-up. It stays the same until `setRecoveryKey`, because
 * switching to a password manager to save it locks the vault.
 */
export async function proposeRecoveryKey(vault: VaultContext): Promise<string> {
  const state = await getBackupState(vault)
  const pendingRecoveryKey = state.pendingRecoveryKey ?? generateRecoveryKey(vault.services.sodium)
  await updateBackupState(vault, { pendingRecoveryKey })
  return pendingRecoveryKey
}

/** Applies to later backups. With null they need the PIN alone. */
export function setRecoveryKey(vault: VaultContext, recoveryKey: string | null): Promise<void> {
  return updateBackupState(vault, {
    recoveryKey,
    pendingRecoveryKey: null,
    isRecoveryKeyOffered: true,
  })
}
