import { Mutex } from "async-mutex"
import { createStore } from "zustand/vanilla"

import type { AudioRecording } from "@/services/audio"
import type { CancelTimeout } from "@/services/clock"
import type { Unsubscribe } from "@/services/subscription"

import { watchInterruptions } from "./watchInterruptions"
import { convertDecibelsToLevel, createWaveform } from "./waveform"
import { throwIfAborted } from "../../async/abort"
import { sendAttachment, type SendAttachmentResult } from "../../chat/messages/sendMessage"
import { runInBackground } from "../../session/backgroundTask"
import type { VaultContext } from "../../session/context"
import { SECOND_MS } from "../../units"
import { MAX_VOICE_NOTE_MS, MIN_VOICE_NOTE_MS } from "../limits"

const SAMPLE_INTERVAL_MS = 100
const WAVEFORM_LENGTH = 64

export interface RecorderState {
  /** A `stopped` note waits to be sent or discarded, with the microphone off. */
  status: "idle" | "recording" | "stopped"
  durationMs: number
  /** One level from 0 to 1 for each sample so far. */
  levels: number[]
}

interface StartRecordingResult {
  status: "started" | "denied" | "unavailable"
}

export type SendVoiceNoteResult = SendAttachmentResult | { status: "tooShort" }

const IDLE_STATE: RecorderState = { status: "idle", durationMs: 0, levels: [] }

/** Records one voice note at a time. Leaving the app stops it, and locking discards it. */
export class VoiceNoteRecorder {
  readonly store = createStore(() => IDLE_STATE)
  /** A finger can lift before the microphone has opened, so commands run in order. */
  private readonly mutex = new Mutex()
  private recording: AudioRecording | null = null
  private cancelSampling: CancelTimeout | null = null
  private stopWatching: Unsubscribe | null = null

  constructor(private readonly vault: VaultContext) {}

  startRecording(): Promise<StartRecordingResult> {
    const { autoLock, services, signal } = this.vault
    return this.mutex.runExclusive(async () => {
      if (this.recording) return { status: "started" }
      const isAllowed = await autoLock.runWithSystemUi(() =>
        services.audio.requestMicrophoneAccess(),
      )
      throwIfAborted(signal)
      return isAllowed ? this.openMicrophone() : { status: "denied" }
    })
  }

  /** `empty` means that nothing was being recorded. A refused note is kept for another try. */
  sendRecording(contactId: string, replyToId: string | null): Promise<SendVoiceNoteResult> {
    return this.mutex.runExclusive(async () => {
      if (!this.recording) return { status: "empty" }
      await this.closeMicrophone()
      const result = await this.queueNote(this.recording.uri, contactId, replyToId)
      if (result.status === "queued" || result.status === "tooShort") await this.deleteRecording()
      return result
    })
  }

  discardRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.closeMicrophone()
      } finally {
        await this.deleteRecording()
      }
    })
  }

  stopRecording(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeMicrophone())
  }

  private async openMicrophone(): Promise<StartRecordingResult> {
    const { services, signal } = this.vault
    this.stopWatching = watchInterruptions(this.vault, {
      onBackground: () => this.stopRecording(),
      onLock: () => this.discardRecording(),
    })
    try {
      this.recording = await services.audio.startRecording()
    } catch (error) {
      this.stopWatching()
      throwIfAborted(signal)
      services.crashReporter.reportError(error)
      return { status: "unavailable" }
    }
    this.store.setState({ status: "recording" })
    this.scheduleSample(this.recording)
    return { status: "started" }
  }

  private scheduleSample(recording: AudioRecording): void {
    this.cancelSampling = this.vault.services.clock.scheduleTimeout(() => {
      this.takeSample(recording)
      if (this.store.getState().durationMs < MAX_VOICE_NOTE_MS) this.scheduleSample(recording)
      else runInBackground(this.vault, this.stopRecording())
    }, SAMPLE_INTERVAL_MS)
  }

  private takeSample(recording: AudioRecording): void {
    const { durationMs, levelDb } = recording.getStatus()
    this.store.setState(({ levels }) => ({
      durationMs: Math.min(durationMs, MAX_VOICE_NOTE_MS),
      levels: [...levels, convertDecibelsToLevel(levelDb)],
    }))
  }

  private async closeMicrophone(): Promise<void> {
    if (!this.recording || this.store.getState().status !== "recording") return
    this.cancelSampling?.()
    this.takeSample(this.recording)
    this.store.setState({ status: "stopped" })
    await this.recording.stop()
  }

  private async queueNote(
    uri: string,
    contactId: string,
    replyToId: string | null,
  ): Promise<SendVoiceNoteResult> {
    const { durationMs, levels } = this.store.getState()
    const sizeBytes = await this.vault.services.fileSystem.getFileSize(uri)
    if (durationMs < MIN_VOICE_NOTE_MS || !sizeBytes) return { status: "tooShort" }
    return sendAttachment(this.vault, contactId, {
      uri,
      sizeBytes,
      replyToId,
      type: "voice",
      mime: "audio/mp4",
      durationSec: durationMs / SECOND_MS,
      waveform: createWaveform(levels, WAVEFORM_LENGTH),
    })
  }

  private async deleteRecording(): Promise<void> {
    const { recording } = this
    this.recording = null
    this.stopWatching?.()
    this.store.setState(IDLE_STATE)
    if (recording) await this.vault.services.fileSystem.deleteEntry(recording.uri)
  }
}
