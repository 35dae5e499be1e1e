import { createTemporaryFile } from "@/core/storage/temporaryFiles"
import { SECOND_MS } from "@/core/units"
import type { Audio, AudioPlayer, AudioRecording, PlaybackStatus } from "@/services/audio"
import type { CancelTimeout, Clock } from "@/services/clock"

import type { FakeSystem } from "./FakeSystem"

/** A fake recording holds no sound; its size stands for its duration. */
export const FAKE_AUDIO_BYTES_PER_SECOND = 1000
const STATUS_INTERVAL_MS = 100

/** A silent microphone and speaker that follow the phone's clock. */
export class FakeAudio implements Audio {
  isMicrophoneActive = false
  /** Makes recording fail, as a phone call does. */
  isMicrophoneBusy = false
  private readonly players: FakeAudioPlayer[] = []

  constructor(private readonly system: FakeSystem) {}

  listOpenPlayers(): FakeAudioPlayer[] {
    return this.players.filter(({ isReleased }) => !isReleased)
  }

  async requestMicrophoneAccess(): Promise<boolean> {
    const isGranted = !this.system.deniedPermissions.has("microphone")
    return isGranted || this.system.requestPermission("microphone")
  }

  async startRecording(): Promise<AudioRecording> {
    const { clock, fileSystem } = this.system.params
    if (this.isMicrophoneBusy || this.isMicrophoneActive)
      throw new Error("The microphone is in use")
    const { uri } = await createTemporaryFile(this.system.params, "recording.m4a")
    const writer = await fileSystem.openWriter(uri, "truncate")
    const startedAtMs = clock.getElapsedRealtimeMs()
    const getDurationMs = (): number => clock.getElapsedRealtimeMs() - startedAtMs
    this.isMicrophoneActive = true

    return {
      uri,
      getStatus: () => {
        if (!this.isMicrophoneActive) throw new Error("The recorder was already released")
        return { durationMs: getDurationMs(), levelDb: computeSpeechLevelDb(getDurationMs()) }
      },
      stop: async () => {
        this.isMicrophoneActive = false
        const sizeBytes = Math.round((getDurationMs() / SECOND_MS) * FAKE_AUDIO_BYTES_PER_SECOND)
        await writer.write(new Uint8Array(sizeBytes))
        await writer.close()
      },
    }
  }

  async createPlayer(
    uri: string,
    onStatus: (status: PlaybackStatus) => void,
  ): Promise<AudioPlayer> {
    const { clock, fileSystem } = this.system.params
    const durationSec = ((await fileSystem.getFileSize(uri)) ?? 0) / FAKE_AUDIO_BYTES_PER_SECOND
    const player = new FakeAudioPlayer(clock, durationSec, onStatus)
    this.players.push(player)
    return player
  }
}

/** An empty file stands for one that cannot be decoded. */
class FakeAudioPlayer implements AudioPlayer {
  isReleased = false
  status: PlaybackStatus = { state: "paused", positionSec: 0 }
  private cancelTimeout: CancelTimeout | null = null

  constructor(
    private readonly clock: Clock,
    private readonly durationSec: number,
    private readonly onStatus: (status: PlaybackStatus) => void,
  ) {}

  play(): void {
    this.updateStatus({ state: this.durationSec > 0 ? "playing" : "failed" })
  }

  pause(): void {
    this.updateStatus({ state: "paused" })
  }

  async seekTo(positionSec: number): Promise<void> {
    this.updateStatus({ positionSec })
  }

  release(): void {
    this.cancelTimeout?.()
    this.isReleased = true
  }

  private updateStatus(changes: Partial<PlaybackStatus>): void {
    if (this.isReleased) throw new Error("The player was already released")
    this.cancelTimeout?.()
    this.status = { ...this.status, ...changes }
    if (this.status.state === "playing") this.scheduleProgress()
    this.onStatus(this.status)
  }

  private scheduleProgress(): void {
    const scheduledAtMs = this.clock.getElapsedRealtimeMs()
    this.cancelTimeout = this.clock.scheduleTimeout(() => {
      const elapsedSec = (this.clock.getElapsedRealtimeMs() - scheduledAtMs) / SECOND_MS
      const positionSec = Math.min(this.status.positionSec + elapsedSec, this.durationSec)
      this.updateStatus({
        positionSec,
        state: positionSec < this.durationSec ? "playing" : "ended",
      })
    }, STATUS_INTERVAL_MS)
  }
}

/** Syllables within phrases, so that a waveform looks like speech. */
function computeSpeechLevelDb(elapsedMs: number): number {
  const syllable = Math.abs(Math.sin(elapsedMs / 170))
  const phrase = Math.abs(Math.sin(elapsedMs / 730 + 1))
  return -48 + 40 * (0.25 + 0.75 * syllable) * (0.2 + 0.8 * phrase)
}
