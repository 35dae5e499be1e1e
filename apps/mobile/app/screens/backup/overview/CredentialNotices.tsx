import KeyRound from "lucide-react-native/icons/key-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"
import type { BackupState } from "@/core/backup/backupState"

/** Says so when the last backup does not open with the vault's current PIN and recovery key. */
export function CredentialNotices({ state }: { state: BackupState }): ReactElement[] {
  const { t } = useTranslation()

  return listNoticeNames(state).map((name) => (
    <Notice
      key={name}
      icon={KeyRound}
      title={t(`backup.${name}.title`)}
      message={t(`backup.${name}.message`)}
    />
  ))
}

type NoticeName = "earlierPin" | "keyAdded" | "keyRemoved"

function listNoticeNames({ driveBackup, recoveryKey }: BackupState): NoticeName[] {
  if (!driveBackup) return []
  const names: NoticeName[] = driveBackup.needsEarlierPin ? ["earlierPin"] : []
  if (driveBackup.recoveryKey === recoveryKey) return names
  return [...names, driveBackup.recoveryKey === null ? "keyAdded" : "keyRemoved"]
}
