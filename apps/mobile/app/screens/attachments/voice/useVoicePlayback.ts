import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useMemo, useState } from "react"
import { useStore } from "zustand"

import { VoiceNotePlayer } from "@/core/attachments/voice/VoiceNotePlayer"
import type { Message } from "@/core/chat/types"
import { runInBackground } from "@/core/session/backgroundTask"
import { useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"

import type { PlaybackActions, SeekTarget } from "../attachmentActions"
import { useWakeLock } from "./useWakeLock"

/** Returns the actions of one player, which stops when the screen is left. */
export function useVoicePlayback(): PlaybackActions {
  const vault = useVault()
  const [player] = useState(() => new VoiceNotePlayer(vault))
  useWakeLock(useStore(player.store, ({ state }) => state === "playing"))

  const { run: togglePlayback } = useAction((message: Message) => {
    const { sequence, state } = player.store.getState()
    const isPlaying = sequence === message.sequence && state === "playing"
    return isPlaying ? player.pausePlayback() : player.playNote(message)
  })
  const { run: seekPlayback } = useAction(({ message, fraction }: SeekTarget) =>
    player.seekNote(message, fraction),
  )

  const actions = useMemo(() => {
    const stopPlayback = (): void => runInBackground(vault, player.stopPlayback())
    return { playbackStore: player.store, togglePlayback, seekPlayback, stopPlayback }
  }, [player, seekPlayback, togglePlayback, vault])
  useFocusEffect(useCallback(() => actions.stopPlayback, [actions]))
  return actions
}
