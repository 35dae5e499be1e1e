import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { runInBackground } from "@/core/session/backgroundTask"
import { takeDeferredSelection } from "@/core/vault/import/deferredSelection"
import { untrackMissingOriginals } from "@/core/vault/originals/remainingOriginals"
import { purgeExpiredItems } from "@/core/vault/trash"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { useStartImport } from "../import/useStartImport"

/** Once per unlock: purges the trash, untracks missing originals and resumes a deferred import. */
export function useUnlockTasks(): void {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()
  const startImport = useStartImport()

  const { run: resumeImport } = useAction(async () => {
    const selection = takeDeferredSelection(vault)
    if (!selection) return
    const { stage, albumId, sources, discardedCount } = selection
    if (discardedCount > 0) {
      showToast({ message: t("vault.add.discarded", { count: discardedCount }), tone: "danger" })
    }
    // The user may have locked the vault in order to stop the import.
    if (stage === "importing" && sources.length > 0) {
      const isConfirmed = await confirmAction({
        title: t("vault.add.resumeTitle"),
        message: t("vault.add.resumeMessage", { count: sources.length }),
        confirmLabel: t("common.continue"),
      })
      if (!isConfirmed) return
    }
    await startImport(albumId, sources)
  })

  useEffect(() => {
    runInBackground(vault, purgeExpiredItems(vault))
    runInBackground(vault, untrackMissingOriginals(vault))
    resumeImport()
  }, [resumeImport, vault])
}
