import { useTranslation } from "react-i18next"

import { cancelUpload, getTransferState } from "@/core/attachments/transfers"
import { retryMessage } from "@/core/chat/messages/sendMessage"
import { pauseDownload, retryDownload } from "@/core/chat/transfers/downloadCommands"
import type { Message } from "@/core/chat/types"
import { computeMissingBytes } from "@/core/storage/freeSpace"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { describeRefusal } from "../describeRefusal"

export function useTransferAction(): (message: Message) => void {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  async function confirmCancel(message: Message): Promise<void> {
    const question = t("attachments.transfer.cancel", { returnObjects: true })
    if (await confirmAction({ ...question, isDestructive: true }))
      await cancelUpload(vault, message)
  }

  async function retryIfSpaceAllows(message: Message): Promise<void> {
    const sizeBytes = message.attachment?.sizeBytes ?? 0
    const missingBytes = await computeMissingBytes(vault.services.fileSystem, sizeBytes)
    if (missingBytes === 0) return retryDownload(vault, message)
    showToast({ message: describeRefusal({ status: "noSpace", missingBytes }), tone: "danger" })
  }

  return useAction(async (message: Message) => {
    switch (getTransferState(message)) {
      case "uploading":
        return confirmCancel(message)
      case "uploadFailed":
        return retryMessage(vault, message)
      case "downloading":
        return pauseDownload(vault, message)
      case "noSpace":
        return retryIfSpaceAllows(message)
      case "paused":
      case "downloadFailed":
        return retryDownload(vault, message)
      case null:
        return undefined
    }
  }).run
}
