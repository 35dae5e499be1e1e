import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"

import { VoiceNoteRecorder } from "@/core/attachments/voice/VoiceNoteRecorder"
import type { Message } from "@/core/chat/types"
import { runInBackground } from "@/core/session/backgroundTask"
import { useVault } from "@/hooks/useVault"

import { type AttachmentActions, AttachmentActionsContext } from "./attachmentActions"
import { useTransferAction } from "./bubble/useTransferAction"
import { FullScreenLayer } from "./FullScreenLayer"
import { AttachmentViewer } from "./viewer/AttachmentViewer"
import { getImageSize } from "./viewer/getImageSize"
import { useViewOnce } from "./viewer/useViewOnce"
import { ViewOnceViewer } from "./viewer/ViewOnceViewer"
import { RecorderContext } from "./voice/RecorderContext"
import { useVoicePlayback } from "./voice/useVoicePlayback"

interface AttachmentHostProps {
  contactName: string
  children: ReactNode
}

/** Holds a chat's recorder, player and viewers, which exclude each other and outlive list rows. */
export function AttachmentHost({ contactName, children }: AttachmentHostProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const [recorder] = useState(() => new VoiceNoteRecorder(vault))
  const voicePlayback = useVoicePlayback(recorder)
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
        runInBackground(vault, recorder.stopRecording())
        if (message.viewOnce) openViewOnce(message)
        else setViewedMessage(message)
      },
    }),
    [openViewOnce, recorder, runTransferAction, vault, voicePlayback],
  )

  return (
    <AttachmentActionsContext value={actions}>
      <RecorderContext value={recorder}>{children}</RecorderContext>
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
