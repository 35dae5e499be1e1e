import type { Unsubscribe } from "@/services/subscription"

/** Handlers of which only the most recently added one is in effect. */
export class HandlerStack<Handler> {
  private readonly handlers = new Set<Handler>()

  addHandler(handler: Handler): Unsubscribe {
    this.handlers.add(handler)
    return () => void this.handlers.delete(handler)
  }

  getActiveHandler(): Handler | undefined {
    return [...this.handlers].at(-1)
  }
}
