import { HandlerStack } from "@/core/async/HandlerStack"
import type { BackButton } from "@/services/backButton"
import type { Unsubscribe } from "@/services/subscription"

export class FakeBackButton implements BackButton {
  private readonly handlers = new HandlerStack<() => void>()

  interceptPresses(handler: () => void): Unsubscribe {
    return this.handlers.addHandler(handler)
  }

  pressButton(): void {
    this.handlers.getActiveHandler()?.()
  }
}
