import { useTranslation } from "react-i18next"

import { useDialogs } from "./useDialogs"
import { useServices } from "./useSession"

type ExplainPermission = (explanation: { title: string; message: string }) => Promise<void>

/** Returns a function that says why a denied permission is needed, and links to the settings. */
export function usePermissionPrompt(): ExplainPermission {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()
  const { linking } = useServices()

  return async (explanation) => {
    const labels = { confirmLabel: t("common.openSettings"), cancelLabel: t("common.notNow") }
    if (await confirmAction({ ...explanation, ...labels })) await linking.openSystemSettings()
  }
}
