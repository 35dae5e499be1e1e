import {
  AudioModule,
  type AudioRecorder,
  type AudioStatus,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio"
import { Platform } from "react-native"

import type { Audio, PlaybackStatus } from "@/services/audio"

const SILENCE_DB = -160
const STATUS_INTERVAL_MS = 100
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
}

export const nativeAudio: Audio = {
  async requestMicrophoneAccess() {
    // On Android a request can pause the activity even with no prompt, which ends a held touch.
    if ((await getRecordingPermissionsAsync()).granted) return true
    return (await requestRecordingPermissionsAsync()).granted
  },

  async startRecording() {
    await setRecordingAllowed(true)
    // The constructor takes one platform's options, flattened as `useAudioRecorder` passes them.
    const platformOptions = RECORDING_OPTIONS[Platform.OS === "ios" ? "ios" : "android"]
    const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions })
    try {
      await recorder.prepareToRecordAsync()
      if (!recorder.uri) throw new Error("The prepared recorder has no uri")
      recorder.record()
      return {
        uri: recorder.uri,
        getStatus() {
          const { durationMillis, metering } = recorder.getStatus()
          return { durationMs: durationMillis, levelDb: metering ?? SILENCE_DB }
        },
        stop: () => recorder.stop().finally(() => releaseRecorder(recorder)),
      }
    } catch (error) {
      await releaseRecorder(recorder)
      throw error
    }
  },

  async createPlayer(uri, onStatus) {
    await setRecordingAllowed(false)
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS })
    const subscription = player.addListener("playbackStatusUpdate", (status) =>
      onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
    )
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
      release() {
        subscription.remove()
        player.pause()
        // `remove` only unregisters the player; `release` frees the decoder and closes the file.
        player.remove()
        player.release()
      },
    }
  },
}

/** iOS resets every field that a call leaves out, so each call passes the whole mode. */
function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  })
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release()
  await setRecordingAllowed(false)
}

function getPlaybackState(status: AudioStatus): PlaybackStatus["state"] {
  if (status.error) return "failed"
  if (status.didJustFinish) return "ended"
  return status.playing ? "playing" : "paused"
}
