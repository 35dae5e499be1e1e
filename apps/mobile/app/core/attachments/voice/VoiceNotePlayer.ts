import { Mutex } from "async-mutex"
import { createStore } from "zustand/vanilla"

import type { AudioPlayer, PlaybackStatus } from "@/services/audio"
import type { Unsubscribe } from "@/services/subscription"

import { watchInterruptions } from "./watchInterruptions"
import { throwIfAborted } from "../../async/abort"
import { getMessage } from "../../chat/messages/history"
import type { MessagePreview } from "../../chat/types"
import { runInBackground } from "../../session/backgroundTask"
import type { VaultContext } from "../../session/context"
import type { TemporaryFile } from "../../storage/temporaryFiles"

export interface VoicePlayback extends PlaybackStatus {
  /** The `sequence` of the message that the status belongs to. */
  sequence: number | null
}

interface LoadedNote {
  message: MessagePreview
  player: AudioPlayer
  file: TemporaryFile
  subscriptions: Unsubscribe[]
}

export const IDLE_PLAYBACK: VoicePlayback = { sequence: null, state: "ended", positionSec: 0 }

/** Plays one voice note at a time, from a temporary file that exists only while it is loaded. */
export class VoiceNotePlayer {
  readonly store = createStore(() => IDLE_PLAYBACK)
  private readonly mutex = new Mutex()
  private note: LoadedNote | null = null

  constructor(private readonly vault: VaultContext) {}

  playNote(message: MessagePreview): Promise<void> {
    return this.mutex.runExclusive(async () => (await this.loadNote(message)).play())
  }

  /** `fraction` is from 0 to 1. A note that is not playing stays paused at the new position. */
  seekNote(message: MessagePreview, fraction: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const player = await this.loadNote(message)
      const positionSec = fraction * (message.attachment?.durationSec ?? 0)
      this.store.setState({ positionSec })
      await player.seekTo(positionSec)
    })
  }

  pausePlayback(): Promise<void> {
    return this.mutex.runExclusive(() => this.note?.player.pause())
  }

  stopPlayback(): Promise<void> {
    return this.mutex.runExclusive(() => this.unloadNote())
  }

  private async loadNote(message: MessagePreview): Promise<AudioPlayer> {
    const { files, services, signal } = this.vault
    const { attachment, sequence } = message
    if (this.note?.message.sequence === sequence) return this.note.player
    if (!attachment?.file) throw new Error(`The message with sequence=${sequence} has no file`)
    await this.unloadNote()

    const file = await files.decryptToTemporaryFile(attachment.file, "voice.m4a")
    try {
      const player = await services.audio.createPlayer(file.uri, (status) =>
        this.handleStatus(status),
      )
      if (signal.aborted) player.release()
      throwIfAborted(signal)
      this.note = { message, player, file, subscriptions: this.watchNote(message) }
      this.store.setState({ sequence, state: "paused", positionSec: 0 })
      return player
    } catch (error) {
      await file.deleteFile()
      throw error
    }
  }

  /** The library resumes a player when the app returns, so leaving the app unloads the note. */
  private watchNote(message: MessagePreview): Unsubscribe[] {
    const stopPlayback = (): Promise<void> => this.stopPlayback()
    return [
      watchInterruptions(this.vault, { onBackground: stopPlayback, onLock: stopPlayback }),
      this.vault.changes.subscribe(([topic]) => {
        if (topic === "messages") runInBackground(this.vault, this.unloadIfDeleted(message))
      }),
    ]
  }

  private handleStatus(status: PlaybackStatus): void {
    if (!this.note) return
    this.store.setState(status)
    if (status.state !== "ended" && status.state !== "failed") return
    runInBackground(this.vault, this.unloadIfCurrent(this.note.message, status.state))
  }

  private async unloadIfDeleted(message: MessagePreview): Promise<void> {
    const storedMessage = await getMessage(this.vault, message)
    if (!storedMessage?.attachment) await this.unloadIfCurrent(message, "ended")
  }

  private unloadIfCurrent({ sequence }: MessagePreview, state: "ended" | "failed"): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.note?.message.sequence !== sequence) return
      await this.unloadNote({ sequence, state, positionSec: 0 })
    })
  }

  private async unloadNote(finalPlayback = IDLE_PLAYBACK): Promise<void> {
    const { note } = this
    if (!note) return
    this.note = null
    for (const unsubscribe of note.subscriptions) unsubscribe()
    note.player.release()
    this.store.setState(finalPlayback)
    await note.file.deleteFile()
  }
}
