import type { PushGateway } from "@/services/pushGateway"
import type { Unsubscribe } from "@/services/subscription"

export class FakePushGateway implements PushGateway {
  readonly tokens = new Set<string>()
  private readonly handlers = new Set<() => Promise<void>>()

  async register(token: string): Promise<void> {
    this.tokens.add(token)
  }

  onWake(handler: () => Promise<void>): Unsubscribe {
    this.handlers.add(handler)
    return () => void this.handlers.delete(handler)
  }

  async emitWake(): Promise<void> {
    for (const handler of this.handlers) await handler()
  }
}
