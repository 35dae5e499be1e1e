import { useTranslation } from "react-i18next"

import { revokeInvite } from "@/core/chat/invites/invites"
import type { Invite } from "@/core/chat/types"
import { type Action, useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

export function useRevokeInvite({ id, code }: Invite): Action<void> {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("chat.invite.revokeTitle", { code }),
      message: t("chat.invite.revokeMessage"),
      confirmLabel: t("chat.invite.revoke"),
      isDestructive: true,
    })
    if (!isConfirmed) return

    const { status } = await revokeInvite(vault, id)
    if (status === "deleted") return showToast({ message: t("chat.invite.revoked") })
    const message =
      status === "used" ? t("chat.invite.alreadyUsed") : t(`chat.relayFailure.${status}.message`)
    showToast({ message, tone: "danger" })
  })
}
