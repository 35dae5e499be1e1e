import type { LucideIcon } from "lucide-react-native"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { getTransferState, type TransferState } from "@/core/attachments/transfers"
import type { Attachment, Message } from "@/core/chat/types"
import { useVault } from "@/hooks/useVault"
import { formatBytes } from "@/i18n/formatQuantity"

import { useAttachmentActions } from "../attachmentActions"

const ACTION_ICONS: Record<TransferState, LucideIcon> = {
  uploading: X,
  downloading: X,
  paused: ArrowDown,
  uploadFailed: RotateCw,
  noSpace: RotateCw,
  downloadFailed: RotateCw,
}

export interface Transfer {
  statusText: string
  /** From 0 to 1; null while the transfer is paused or has failed. */
  fraction: number | null
  hasFailed: boolean
  actionIcon: LucideIcon
  actionLabel: string
  runAction: () => void
}

/** Returns null unless the message's file is on its way or waits for a retry. */
export function useTransfer(message: Message, { sizeBytes }: Attachment): Transfer | null {
  const { t } = useTranslation()
  const { runTransferAction } = useAttachmentActions()
  const progress = useStore(useVault().chat.transferStore, (all) => all[message.sequence])
  const state = getTransferState(message)
  if (!state) return null

  const isActive = state === "uploading" || state === "downloading"
  const fraction = progress ? progress.completedBytes / progress.totalBytes : 0
  const size = formatBytes(sizeBytes)
  const completed = formatBytes(fraction * sizeBytes)
  return {
    statusText:
      isActive && progress
        ? t("attachments.transfer.progress", { completed, total: size })
        : t(`attachments.transfer.status.${state}`, { size }),
    fraction: isActive ? fraction : null,
    hasFailed: !isActive && state !== "paused",
    actionIcon: ACTION_ICONS[state],
    actionLabel: t(`attachments.transfer.actions.${state}`),
    runAction: () => runTransferAction(message),
  }
}
