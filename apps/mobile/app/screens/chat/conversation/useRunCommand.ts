import { useTranslation } from "react-i18next"

import {
  type ChangeResult,
  deleteForEveryone,
  deleteForMe,
  reactToMessage,
} from "@/core/chat/messages/changeMessage"
import { retryMessage } from "@/core/chat/messages/sendMessage"
import type { Message } from "@/core/chat/types"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import type { MessageCommand } from "./ConversationContext"
import type { ComposerTarget } from "../composer/useComposer"

interface RunCommandParams {
  contactName: string
  onCompose: (target: ComposerTarget) => void
  onSave: (message: Message) => void
}

export function useRunCommand(params: RunCommandParams): (command: MessageCommand) => void {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  function confirmDeletion(action: "deleteForMe" | "deleteForEveryone"): Promise<boolean> {
    return confirmAction({
      title: t(`chat.menu.${action}.title`),
      message: t(`chat.menu.${action}.message`, { name: params.contactName }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
  }

  async function runCommand(command: MessageCommand): Promise<ChangeResult | void> {
    const { action, message } = command
    switch (action) {
      case "reply":
      case "edit":
        return params.onCompose({ mode: action, message })
      case "save":
        return params.onSave(message)
      case "react":
        return reactToMessage(vault, message, command.emoji)
      case "retry":
        return retryMessage(vault, message)
      case "copy":
        await vault.services.clipboard.setText(message.body ?? "")
        return showToast({ message: t("common.copied") })
      case "deleteForMe":
        return (await confirmDeletion(action)) ? deleteForMe(vault, message) : undefined
      case "deleteForEveryone":
        return (await confirmDeletion(action)) ? deleteForEveryone(vault, message) : undefined
    }
  }

  return useAction(async (command: MessageCommand) => {
    const result = await runCommand(command)
    if (result?.status !== "notAllowed") return
    showToast({ message: t("chat.menu.notAllowed"), tone: "danger" })
  }).run
}
