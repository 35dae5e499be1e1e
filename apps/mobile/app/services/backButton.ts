import type { Unsubscribe } from "./subscription"

/** Android's system back button or gesture. */
export interface BackButton {
  /** Only the most recent handler receives a press, and navigation does not. */
  interceptPresses(handler: () => void): Unsubscribe
}
