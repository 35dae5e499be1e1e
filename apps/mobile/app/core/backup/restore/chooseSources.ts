import type { PickedFile } from "@/services/documentPicker"
import type { Services } from "@/services/services"

import {
  type ArchiveSource,
  type FileSource,
  listDriveSources,
  openFileSource,
} from "./archiveSources"
import { AbortError } from "../../async/abort"
import type { VaultContext } from "../../session/context"
import { getBackupState } from "../backupState"
import { connectDrive, runWithDriveStore } from "../driveAccount"
import { type BackupFailure, catchBackupFailure } from "../failures"

export type ChosenSources = (
  { status: "drive"; sources: ArchiveSource[] } | { status: "file"; sources: [FileSource] }
) & {
  /** The open vault's own key, which is tried before the user is asked to type one. */
  knownRecoveryKey: string | null
}

type ChooseSourcesResult = ChosenSources | { status: "cancelled" } | BackupFailure

/** Uses the account of the open `vault`, and signs in when there is none. */
export async function chooseDriveSources(
  services: Services,
  vault: VaultContext | null,
): Promise<ChooseSourcesResult> {
  const state = vault && (await getBackupState(vault))
  const knownRecoveryKey = state?.driveBackup?.recoveryKey ?? null

  async function listSources(refreshToken: string): Promise<ChosenSources> {
    const sources = await listDriveSources(services, refreshToken, vault?.signal)
    return { status: "drive", sources, knownRecoveryKey }
  }

  if (!vault) {
    return catchBackupFailure(async () => {
      const refreshToken = await services.backupProvider.signIn()
      return refreshToken === null ? { status: "cancelled" } : listSources(refreshToken)
    })
  }
  if (!state?.refreshToken) {
    const result = await connectDrive(vault)
    if (result.status !== "connected") return result
  }
  return runWithDriveStore(vault, (_store, refreshToken) => listSources(refreshToken))
}

export async function chooseFileSource(
  services: Services,
  vault: VaultContext | null,
): Promise<ChooseSourcesResult> {
  const knownRecoveryKey = vault && (await getBackupState(vault)).recoveryKey
  // No MIME type is registered for an archive, and providers report different ones for it.
  const pickFiles = (): Promise<PickedFile[]> =>
    services.documentPicker.pickFiles({ mimeTypes: ["*/*"], isMultiple: false })
  const [file] = await (vault ? vault.autoLock.runWithSystemUi(pickFiles) : pickFiles())
  if (!file) return { status: "cancelled" }

  return catchBackupFailure<ChosenSources>(async () => {
    const source = await openFileSource(services, file)
    if (!vault?.signal.aborted) return { status: "file", sources: [source], knownRecoveryKey }
    await source.deleteCopy()
    throw new AbortError()
  })
}
