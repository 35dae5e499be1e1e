import type { Unsubscribe } from "@/services/subscription"

/** Delivers one kind of event to its listeners, synchronously and in subscription order. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>()

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event)
  }
}
