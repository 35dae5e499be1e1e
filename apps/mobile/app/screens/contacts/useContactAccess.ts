import { useTranslation } from "react-i18next"

import { requestContactAccess } from "@/core/contacts/pickContact"
import { usePermissionPrompt } from "@/hooks/usePermissionPrompt"
import { useVault } from "@/hooks/useVault"

/** Returns a function that asks for the contacts permission, and explains a refusal. */
export function useContactAccess(): () => Promise<boolean> {
  const { t } = useTranslation()
  const vault = useVault()
  const explainPermission = usePermissionPrompt()

  return async () => {
    if (await requestContactAccess(vault)) return true
    await explainPermission(t("contacts.permission", { returnObjects: true }))
    return false
  }
}
