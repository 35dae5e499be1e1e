import { HandlerStack } from "@/core/async/HandlerStack"
import type { PushGateway, WakeHandler } from "@/services/pushGateway"
import type { Unsubscribe } from "@/services/subscription"

export class FakePushGateway implements PushGateway {
  readonly tokensByVaultId = new Map<string, string>()
  private readonly handlers = new HandlerStack<WakeHandler>()

  async register(token: string, vaultId: string): Promise<void> {
    this.tokensByVaultId.set(vaultId, token)
  }

  async unregister(vaultId: string): Promise<void> {
    this.tokensByVaultId.delete(vaultId)
  }

  onWake(handler: WakeHandler): Unsubscribe {
    return this.handlers.addHandler(handler)
  }

  async emitWake(): Promise<void> {
    await this.handlers.getActiveHandler()?.()
  }
}
