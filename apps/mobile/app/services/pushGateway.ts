import type { Unsubscribe } from "./subscription"

export type WakeHandler = () => Promise<void>

/** Wakes the app when the relay holds a message. A wake carries no content and names no vault. */
export interface PushGateway {
  /** `token` can only ask the relay whether messages are waiting. It replaces the vault's last one. */
  register(token: string, vaultId: string): Promise<void>
  unregister(vaultId: string): Promise<void>
  /** Only the most recent handler receives a wake. */
  onWake(handler: WakeHandler): Unsubscribe
}
