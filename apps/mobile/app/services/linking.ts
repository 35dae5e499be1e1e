import type { Unsubscribe } from "./subscription"

export interface Linking {
  /** Returns the deep link that opens this app at `path`. */
  createAppUrl(path: string): string
  /** Returns the link that launched the app, if one did. */
  getInitialUrl(): Promise<string | null>
  /** Reports links that are opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>
  openSystemSettings(): Promise<void>
}
