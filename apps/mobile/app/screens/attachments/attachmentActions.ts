import { createContext, useContext } from "react"
import { createStore, type StoreApi } from "zustand/vanilla"

import { IDLE_PLAYBACK, type VoicePlayback } from "@/core/attachments/voice/VoiceNotePlayer"
import type { Message } from "@/core/chat/types"

export interface SeekTarget {
  message: Message
  /** From 0 to 1. */
  fraction: number
}

export interface PlaybackActions {
  playbackStore: StoreApi<VoicePlayback>
  togglePlayback: (message: Message) => void
  seekPlayback: (target: SeekTarget) => void
  stopPlayback: () => void
}

export interface AttachmentActions extends PlaybackActions {
  openAttachment: (message: Message) => void
  /** Cancels, pauses or retries, whichever the message's `TransferState` offers. */
  runTransferAction: (message: Message) => void
}

const ignoreAction = (): void => undefined

/** Outside `AttachmentHost`, as in the long-press menu's copy of a bubble, nothing responds. */
export const AttachmentActionsContext = createContext<AttachmentActions>({
  playbackStore: createStore(() => IDLE_PLAYBACK),
  openAttachment: ignoreAction,
  runTransferAction: ignoreAction,
  togglePlayback: ignoreAction,
  seekPlayback: ignoreAction,
  stopPlayback: ignoreAction,
})

export function useAttachmentActions(): AttachmentActions {
  return useContext(AttachmentActionsContext)
}
