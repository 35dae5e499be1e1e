import { useContext, useState } from "react"
import { useTranslation } from "react-i18next"

import type { BackupFailure } from "@/core/backup/failures"
import { type ReplacedVault, restoreVault } from "@/core/backup/restore/restoreVault"
import type { UnlockedArchive } from "@/core/backup/restore/unlockArchives"
import type { VaultContext } from "@/core/session/context"
import { getContentSummary } from "@/core/settings/contentSummary"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useSession } from "@/hooks/useSession"
import { UnlockedVaultContext } from "@/hooks/useVault"
import { describeContent } from "@/i18n/describeContent"
import { formatDateTime } from "@/i18n/formatDate"

import { type TransferJob, useTransferJob } from "../useTransferJob"

interface Restore {
  phase: "idle" | "confirmingPin" | "running"
  /** Why the last attempt to restore this archive failed. */
  failure: BackupFailure | null
  job: TransferJob
  /** In an open vault, first confirms the loss of its content, then leads to `confirmingPin`. */
  requestRestore: () => void
  submitConfirmation: (confirmation: Omit<ReplacedVault, "vault">) => void
  cancelConfirmation: () => void
}

export function useRestore(archive: UnlockedArchive, onLockedOut: () => void): Restore {
  const session = useSession()
  const vault = useContext(UnlockedVaultContext)
  const job = useTransferJob()
  const confirmReplacement = useReplacementConfirmation(archive)
  const [isConfirmingPin, setIsConfirmingPin] = useState(false)
  const [failed, setFailed] = useState<{ archive: UnlockedArchive; failure: BackupFailure } | null>(
    null,
  )

  const restore = useAction(async (replaced: ReplacedVault | null) => {
    setIsConfirmingPin(false)
    setFailed(null)
    const result = await job.runTransfer((options) =>
      restoreVault(session, archive, replaced, options),
    )
    if (result.status === "lockedOut") onLockedOut()
    else if (result.status !== "restored") setFailed({ archive, failure: result })
  })
  const request = useAction(async () => {
    if (vault) setIsConfirmingPin(await confirmReplacement(vault))
    else restore.run(null)
  })

  const restingPhase = isConfirmingPin ? "confirmingPin" : "idle"
  return {
    phase: restore.isPending ? "running" : restingPhase,
    failure: failed?.archive === archive ? failed.failure : null,
    job,
    requestRestore: request.run,
    submitConfirmation: (confirmation) => restore.run(vault && { vault, ...confirmation }),
    cancelConfirmation: () => setIsConfirmingPin(false),
  }
}

/** Returns a function that names what the vault would lose. An empty vault needs no answer. */
function useReplacementConfirmation({
  manifest,
}: UnlockedArchive): (vault: VaultContext) => Promise<boolean> {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()

  return async (vault) => {
    const content = describeContent(await getContentSummary(vault))
    if (content === null) return true
    const date = formatDateTime(manifest.createdAt, vault.services.clock.getCurrentTimeMs())
    return confirmAction({
      title: t("backup.restore.replace.title"),
      message: t("backup.restore.replace.message", { content, date }),
      confirmLabel: t("backup.restore.replace.confirm"),
      isDestructive: true,
    })
  }
}
