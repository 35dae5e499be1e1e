import type { KdfProfile } from "./kdf"

export interface AppConfig {
  /** Null in a build that has no relay, where the Chats tab says so. */
  relayUrl: string | null
  kdf: KdfProfile
}
