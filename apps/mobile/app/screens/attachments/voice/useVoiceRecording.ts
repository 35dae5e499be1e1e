import { useIsFocused } from "@react-navigation/native"
import { useContext, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { type StoreApi, useStore } from "zustand"

import type { RecorderState, VoiceNoteRecorder } from "@/core/attachments/voice/VoiceNoteRecorder"
import { runInBackground } from "@/core/session/backgroundTask"
import { useAction } from "@/hooks/useAction"
import { usePermissionPrompt } from "@/hooks/usePermissionPrompt"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { useAttachmentActions } from "../attachmentActions"
import { describeRefusal } from "../describeRefusal"
import type { SendTarget } from "../sendTarget"
import { RecorderContext } from "./RecorderContext"
import { useWakeLock } from "./useWakeLock"

interface VoiceRecording {
  store: StoreApi<RecorderState>
  startRecording: () => void
  sendRecording: () => void
  discardRecording: () => void
}

/** Returns the recorder's commands as event handlers that explain its refusals. */
export function useVoiceRecording({ contactId, replyToId, onSent }: SendTarget): VoiceRecording {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const explainPermission = usePermissionPrompt()
  const { stopPlayback } = useAttachmentActions()
  const recorder = useRecorder()

  const start = useAction(async () => {
    // iOS plays no haptics once the microphone is open.
    vault.services.haptics.playEffect("selection")
    stopPlayback()
    const { status } = await recorder.startRecording()
    if (status === "unavailable") {
      showToast({ message: t("attachments.voice.unavailable"), tone: "danger" })
    }
    if (status === "denied") {
      await explainPermission(t("attachments.voice.denied", { returnObjects: true }))
    }
  })

  const send = useAction(async () => {
    const result = await recorder.sendRecording(contactId, replyToId)
    if (result.status === "queued") onSent()
    else if (result.status !== "empty")
      showToast({ message: describeRefusal(result), tone: "danger" })
  })

  const discard = useAction(async () => {
    await recorder.discardRecording()
    vault.services.haptics.playEffect("selection")
  })

  return {
    store: recorder.store,
    startRecording: () => start.run(),
    sendRecording: () => send.run(),
    discardRecording: () => discard.run(),
  }
}

/** Returns the chat's recorder. Covering the screen stops it, and unmounting discards its note. */
function useRecorder(): VoiceNoteRecorder {
  const vault = useVault()
  const isFocused = useIsFocused()
  const recorder = useContext(RecorderContext)
  if (!recorder) throw new Error("useRecorder was called outside AttachmentHost")
  useWakeLock(useStore(recorder.store, ({ status }) => status === "recording"))

  useEffect(() => {
    if (!isFocused) runInBackground(vault, recorder.stopRecording())
  }, [isFocused, recorder, vault])
  useEffect(() => () => runInBackground(vault, recorder.discardRecording()), [recorder, vault])
  return recorder
}
