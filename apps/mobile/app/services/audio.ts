interface RecordingStatus {
  durationMs: number
  /** The input level in dBFS: 0 is the loudest, and silence is far below -50. */
  levelDb: number
}

/** Writes AAC in an MP4 container to a temporary file that the caller deletes. */
export interface AudioRecording {
  readonly uri: string
  getStatus(): RecordingStatus
  /** Releases the microphone and completes the file. No member may be called afterwards. */
  stop(): Promise<void>
}

export interface PlaybackStatus {
  /** The system also pauses playback by itself, as it does for a phone call. */
  state: "playing" | "paused" | "ended" | "failed"
  positionSec: number
}

export interface AudioPlayer {
  play(): void
  pause(): void
  seekTo(positionSec: number): Promise<void>
  /** No member may be called afterwards. */
  release(): void
}

export interface Audio {
  /** Shows the permission prompt if it has not been answered yet. */
  requestMicrophoneAccess(): Promise<boolean>
  /** Rejects when the microphone is unavailable, as it is during a phone call. */
  startRecording(): Promise<AudioRecording>
  /** The player starts paused. */
  createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayer>
}
