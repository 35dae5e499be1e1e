import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { type BackupState, getBackupState } from "@/core/backup/backupState"
import { useVault } from "@/hooks/useVault"

export function useBackupState(): UseQueryResult<BackupState> {
  const vault = useVault()
  return useQuery({ queryKey: ["backup", "state"], queryFn: () => getBackupState(vault) })
}
