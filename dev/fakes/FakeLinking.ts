import { Emitter } from "@/core/async/Emitter"
import type { Linking } from "@/services/linking"

/** `emit` delivers a link to the running app. */
export class FakeLinking extends Emitter<string> implements Linking {
  initialUrl: string | null = null
  readonly openedUrls: string[] = []

  createAppUrl(path: string): string {
    return `alcove://${path}`
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url)
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl("app-settings:")
  }
}
