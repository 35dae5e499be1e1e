import type { Unsubscribe } from "./subscription"

export interface PushGateway {
  register(token: string): Promise<void>
  onWake(handler: () => Promise<void>): Unsubscribe
}
