import type { Services } from "@/services/services"

import type { ArchiveSource } from "./archiveSources"
import { iterateInTimeSlices } from "../../async/job"
import type { PinResult } from "../../auth/PinThrottle"
import { SALT_BYTES } from "../../crypto/primitives"
import type { DeviceContext } from "../../session/context"
import {
  type ArchiveCredentials,
  type ArchiveManifest,
  decryptManifest,
  deriveArchiveKey,
} from "../archive/manifest"

export interface UnlockedArchive {
  source: ArchiveSource
  manifest: ArchiveManifest
  credentials: ArchiveCredentials
  key: Uint8Array
}

/**
 * Returns the archives that `credentials` open, newest first, as one throttled PIN attempt. A match
 * does not reset the failure count: anyone can make an archive whose PIN they know.
 */
export function unlockArchives(
  { services, throttle }: DeviceContext,
  sources: ArchiveSource[],
  credentials: ArchiveCredentials,
): Promise<PinResult<UnlockedArchive[]>> {
  const candidates = sources.filter(
    ({ header }) => !header.usesRecoveryKey || credentials.recoveryKey !== null,
  )
  return throttle.runAttempt<UnlockedArchive[]>(async () => {
    if (candidates.length === 0) deriveUnusedKey(services, credentials)
    const archives: UnlockedArchive[] = []
    for await (const source of iterateInTimeSlices(candidates)) {
      const archive = unlockArchive(services, source, credentials)
      if (archive) archives.push(archive)
    }
    archives.sort((first, second) => second.manifest.createdAt - first.manifest.createdAt)
    return archives.length > 0 ? { outcome: "proposed", value: archives } : { outcome: "rejected" }
  })
}

function unlockArchive(
  { sodium }: Services,
  source: ArchiveSource,
  { pin, recoveryKey }: ArchiveCredentials,
): UnlockedArchive | null {
  const { header } = source
  const credentials = { pin, recoveryKey: header.usesRecoveryKey ? recoveryKey : null }
  const key = deriveArchiveKey(sodium, credentials, header)
  const manifest = decryptManifest(sodium, header, key)
  return manifest && { source, manifest, credentials, key }
}

/** An immediate refusal would show that the account holds no archive, and a slow one that it does. */
function deriveUnusedKey({ sodium, config }: Services, credentials: ArchiveCredentials): void {
  const salt = new Uint8Array(SALT_BYTES)
  deriveArchiveKey(sodium, credentials, { salt, kdfParams: config.kdf.backup }).fill(0)
}
