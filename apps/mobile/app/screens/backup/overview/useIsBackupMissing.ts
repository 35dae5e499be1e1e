import { useQuery } from "@tanstack/react-query"

import type { BackupState } from "@/core/backup/backupState"
import { findMissingArchiveId } from "@/core/backup/driveBackup"
import { useVault } from "@/hooks/useVault"

/** Asks Drive, once per visit or sign-in, because the user can delete the archive there. */
export function useIsBackupMissing(state: BackupState | undefined): boolean {
  const vault = useVault()
  const isConnected = Boolean(state?.refreshToken)
  // Not a change key: Drive may not list an archive yet just after its upload.
  const { data: missingId } = useQuery({
    queryKey: ["missingArchiveId", isConnected],
    queryFn: () => findMissingArchiveId(vault),
    enabled: isConnected,
  })
  return Boolean(missingId) && missingId === state?.driveBackup?.id
}
