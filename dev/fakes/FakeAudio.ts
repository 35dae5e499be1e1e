import type { Audio } from "@/services/audio"

import type { FakeSystem } from "./FakeSystem"

export class FakeAudio implements Audio {
  constructor(private readonly system: FakeSystem) {}

  requestMicrophoneAccess(): Promise<boolean> {
    return this.system.requestPermission("microphone")
  }
}
