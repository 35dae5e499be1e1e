import type { Unsubscribe } from "./subscription"

/** Android has no `inactive` state: it reports `background` whenever another activity is on top. */
export type LifecycleState = "active" | "inactive" | "background"

export interface AppLifecycle {
  getState(): LifecycleState
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe
}
