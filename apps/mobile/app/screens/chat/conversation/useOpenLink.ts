import { useTranslation } from "react-i18next"

import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useServices } from "@/hooks/useSession"
import { useToast } from "@/hooks/useToast"

/** Asks first, because a browser keeps a history outside the vault. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation()
  const { linking } = useServices()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  return useAction(async (url: string) => {
    const isConfirmed = await confirmAction({
      title: t("chat.link.title"),
      message: t("chat.link.message", { url }),
      confirmLabel: t("chat.link.open"),
    })
    if (!isConfirmed) return
    await linking
      .openUrl(url)
      .catch(() => showToast({ message: t("chat.link.failed"), tone: "danger" }))
  }).run
}
