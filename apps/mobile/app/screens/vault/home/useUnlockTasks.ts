import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { runInBackground } from "@/core/session/backgroundTask"
import { takeDeferredSelection } from "@/core/vault/import/pickMedia"
import { forgetMissingOriginals } from "@/core/vault/originals/remainingOriginals"
import { purgeExpiredItems } from "@/core/vault/trash"
import { useAction } from "@/hooks/useAction"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { useStartImport } from "../import/useStartImport"

/** Once per unlock: tidies the trash and the notice, and imports what was picked during a lock. */
export function useUnlockTasks(): void {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const startImport = useStartImport()

  const { run: resumeImport } = useAction(async () => {
    const selection = takeDeferredSelection(vault)
    if (!selection) return
    if (selection.discardedCount > 0)
      showToast({ message: t("vault.add.selectionDiscarded"), tone: "danger" })
    await startImport(selection.albumId, selection.sources)
  })

  useEffect(() => {
    runInBackground(vault, purgeExpiredItems(vault))
    runInBackground(vault, forgetMissingOriginals(vault))
    resumeImport()
  }, [resumeImport, vault])
}
