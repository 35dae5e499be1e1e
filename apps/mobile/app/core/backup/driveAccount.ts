import { z } from "zod"

import type { BackupStore } from "@/services/backupProvider"

import { getBackupState, updateBackupState } from "./backupState"
import { BackupError, type BackupFailure, catchBackupFailure } from "./failures"
import { throwIfAborted } from "../async/abort"
import type { VaultContext } from "../session/context"

type ConnectResult = { status: "connected" } | { status: "cancelled" } | BackupFailure

/** Signs this vault in to Google Drive. Other vaults on the phone stay signed out. */
export function connectDrive(vault: VaultContext): Promise<ConnectResult> {
  const { autoLock, deferredResults, services, signal, slot } = vault
  return catchBackupFailure(async () => {
    const refreshToken = await autoLock.runWithSystemUi(() => services.backupProvider.signIn())
    if (refreshToken === null) return { status: "cancelled" }
    if (signal.aborted) deferredResults.putResult(slot.vaultId, "driveSignIn", refreshToken)
    throwIfAborted(signal)
    await updateBackupState(vault, { refreshToken })
    return { status: "connected" }
  })
}

/** Completes a sign-in during which the vault locked. Returns whether there was one. */
export async function resumeDriveSignIn(vault: VaultContext): Promise<boolean> {
  const { deferredResults, slot } = vault
  const refreshToken = deferredResults.takeResult(slot.vaultId, "driveSignIn", z.string())
  if (refreshToken !== null) await updateBackupState(vault, { refreshToken })
  return refreshToken !== null
}

/** Discards the token without revoking it, because Google may delete the archives on revocation. */
export function disconnectDrive(vault: VaultContext): Promise<void> {
  return updateBackupState(vault, { refreshToken: null })
}

/** Runs `operation` on the vault's account, and signs out when Google no longer accepts its token. */
export async function runWithDriveStore<const Result>(
  vault: VaultContext,
  operation: (store: BackupStore, refreshToken: string) => Promise<Result>,
): Promise<Result | BackupFailure> {
  const { refreshToken } = await getBackupState(vault)
  if (refreshToken === null) return { status: "signedOut" }
  try {
    return await operation(vault.services.backupProvider.openStore(refreshToken), refreshToken)
  } catch (error) {
    if (!(error instanceof BackupError)) throw error
    if (error.failure.status === "signedOut") await disconnectDrive(vault)
    return error.failure
  }
}
