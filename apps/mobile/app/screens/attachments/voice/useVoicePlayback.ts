import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useMemo, useState } from "react"
import { useStore } from "zustand"

import { VoiceNotePlayer } from "@/core/attachments/voice/VoiceNotePlayer"
import type { VoiceNoteRecorder } from "@/core/attachments/voice/VoiceNoteRecorder"
import type { Message } from "@/core/chat/types"
import { runInBackground } from "@/core/session/backgroundTask"
import { useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"

import type { PlaybackActions, SeekTarget } from "../attachmentActions"
import { useWakeLock } from "./useWakeLock"

/**
 * Returns the actions of one player, which stops when the screen is left. They stop `recorder`
 * first, because on iOS loading a player ends a recording without reporting it.
 */
export function useVoicePlayback(recorder: VoiceNoteRecorder): PlaybackActions {
  const vault = useVault()
  const [player] = useState(() => new VoiceNotePlayer(vault))
  useWakeLock(useStore(player.store, ({ state }) => state === "playing"))

  const { run: togglePlayback } = useAction(async (message: Message) => {
    await recorder.stopRecording()
    const { sequence, state } = player.store.getState()
    const isPlaying = sequence === message.sequence && state === "playing"
    return isPlaying ? player.pausePlayback() : player.playNote(message)
  })
  const { run: seekPlayback } = useAction(async ({ message, fraction }: SeekTarget) => {
    await recorder.stopRecording()
    await player.seekNote(message, fraction)
  })

  const actions = useMemo(() => {
    const stopPlayback = (): void => runInBackground(vault, player.stopPlayback())
    return { playbackStore: player.store, togglePlayback, seekPlayback, stopPlayback }
  }, [player, seekPlayback, togglePlayback, vault])
  useFocusEffect(useCallback(() => actions.stopPlayback, [actions]))
  return actions
}
