import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import type { Message } from "@/core/chat/types"

import { type AttachmentActions, AttachmentActionsContext } from "./attachmentActions"
import { useTransferAction } from "./bubble/useTransferAction"
import { FullScreenLayer } from "./FullScreenLayer"
import { AttachmentViewer } from "./viewer/AttachmentViewer"
import { getImageSize } from "./viewer/getImageSize"
import { useViewOnce } from "./viewer/useViewOnce"
import { ViewOnceViewer } from "./viewer/ViewOnceViewer"
import { useVoicePlayback } from "./voice/useVoicePlayback"

interface AttachmentHostProps {
  contactName: string
  children: ReactNode
}

/** Holds a chat's voice player and viewers, which must outlive the rows that the list recycles. */
export function AttachmentHost({ contactName, children }: AttachmentHostProps): ReactElement {
  const { t } = useTranslation()
  const voicePlayback = useVoicePlayback()
  const runTransferAction = useTransferAction()
  const { openMessage: openViewOnce, ...viewOnce } = useViewOnce()
  const [viewedMessage, setViewedMessage] = useState<Message | null>(null)
  const closeViewer = useCallback(() => setViewedMessage(null), [])

  const actions = useMemo(
    (): AttachmentActions => ({
      ...voicePlayback,
      runTransferAction,
      openAttachment(message) {
        voicePlayback.stopPlayback()
        if (message.viewOnce) openViewOnce(message)
        else setViewedMessage(message)
      },
    }),
    [openViewOnce, runTransferAction, voicePlayback],
  )

  return (
    <AttachmentActionsContext value={actions}>
      {children}
      {viewedMessage && (
        <FullScreenLayer label={t("attachments.viewer.label")}>
          <AttachmentViewer
            message={viewedMessage}
            contactName={contactName}
            onClose={closeViewer}
          />
        </FullScreenLayer>
      )}
      {viewOnce.message && (
        <FullScreenLayer label={t("attachments.viewOnce.label")}>
          <ViewOnceViewer
            viewing={viewOnce.viewing}
            size={getImageSize(viewOnce.message.attachment)}
            onClose={viewOnce.closeViewing}
          />
        </FullScreenLayer>
      )}
    </AttachmentActionsContext>
  )
}
