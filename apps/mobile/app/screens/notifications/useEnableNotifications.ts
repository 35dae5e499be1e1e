import { useTranslation } from "react-i18next"

import {
  enableNotifications,
  wouldNotificationsExposeVault,
} from "@/core/notifications/notifications"
import { type Action, useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { usePermissionPrompt } from "@/hooks/usePermissionPrompt"
import { useVault } from "@/hooks/useVault"

export function useEnableNotifications(): Action<void> {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const explainPermission = usePermissionPrompt()

  return useAction(async () => {
    const needsWarning = await wouldNotificationsExposeVault(vault)
    if (
      needsWarning &&
      !(await confirmAction(t("notifications.exposure", { returnObjects: true })))
    )
      return
    if (!(await enableNotifications(vault)))
      await explainPermission(t("notifications.denied", { returnObjects: true }))
  })
}
