import type { BackButton } from "@/services/backButton"
import type { Unsubscribe } from "@/services/subscription"

export class FakeBackButton implements BackButton {
  private readonly handlers = new Set<() => void>()

  interceptPresses(handler: () => void): Unsubscribe {
    this.handlers.add(handler)
    return () => void this.handlers.delete(handler)
  }

  pressButton(): void {
    const latestHandler = [...this.handlers].at(-1)
    latestHandler?.()
  }
}
