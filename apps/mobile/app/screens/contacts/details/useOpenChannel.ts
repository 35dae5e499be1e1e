import { useTranslation } from "react-i18next"

import { buildContactUrl, type ContactChannel } from "@/core/contacts/contactLinks"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

/** Returns a function that opens the dialer, messages or mail. That leaves the app, so it locks. */
export function useOpenChannel(): (channel: ContactChannel, recipient: string) => void {
  const { t } = useTranslation()
  const { linking } = useVault().services
  const showToast = useToast()

  return (channel, recipient) => {
    linking
      .openUrl(buildContactUrl(channel, recipient))
      .catch(() => showToast({ message: t("contacts.noApp"), tone: "danger" }))
  }
}
