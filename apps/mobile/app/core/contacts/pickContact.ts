import { z } from "zod"

import { AbortError, throwIfAborted } from "../async/abort"
import type { VaultContext } from "../session/context"

export async function requestContactAccess(vault: VaultContext): Promise<boolean> {
  const { addressBook } = vault.services
  const isGranted = await vault.autoLock.runWithSystemUi(() => addressBook.requestAccess())
  throwIfAborted(vault.signal)
  return isGranted
}

/**
 * Returns the chosen contact's system id, or null. If the vault locks meanwhile, keeps the id for
 * its next unlock and throws `AbortError`.
 */
export async function pickContact(vault: VaultContext): Promise<string | null> {
  const { autoLock, deferredResults, services, signal, slot } = vault
  const systemId = await autoLock.runWithSystemUi(() => services.addressBook.pickContact())
  if (!signal.aborted) return systemId
  if (systemId !== null) deferredResults.putResult(slot.vaultId, "pickedContact", systemId)
  throw new AbortError()
}

export function takeDeferredPick({ deferredResults, slot }: VaultContext): string | null {
  return deferredResults.takeResult(slot.vaultId, "pickedContact", z.string())
}
