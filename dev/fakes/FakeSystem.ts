import type { Clock } from "@/services/clock"
import type { FileSystem } from "@/services/fileSystem"
import type { KeyValueStorage } from "@/services/keyValueStorage"
import type { Sodium } from "@/services/sodium"

import { FakeAppLifecycle } from "./FakeAppLifecycle"

export interface SystemPrompt {
  /** Identifies the prompt to a test, such as `deleteConsent`. */
  name: string
  title: string
  options: { id: string; label: string; imageUri?: string }[]
  isMultiple?: boolean
}

export interface ExternalFile {
  fileName: string
  bytes: Uint8Array
}

/** Whoever answers the system's screens: a script in tests, and the developer in the preview. */
export interface PromptHandler {
  /** Returns the chosen option ids; none means that the prompt was dismissed. */
  chooseOptions(prompt: SystemPrompt): Promise<string[]>
  chooseFiles(options: { mimeTypes: string[]; isMultiple: boolean }): Promise<ExternalFile[]>
}

export type PermissionName = "gallery" | "contacts" | "microphone" | "notifications"

export interface FakeSystemParams {
  sodium: Sodium
  clock: Clock
  fileSystem: FileSystem
  /** The phone's own files, outside the app's sandbox. */
  systemDirectory: string
  /** The phone's own records, such as its gallery index. They outlive the app. */
  systemStorage: KeyValueStorage
  promptHandler: PromptHandler
}

/** The operating system that one fake phone's stand-ins share. */
export class FakeSystem {
  readonly appLifecycle = new FakeAppLifecycle()
  readonly deniedPermissions = new Set<PermissionName>()

  constructor(readonly params: FakeSystemParams) {}

  showPrompt(prompt: SystemPrompt): Promise<string[]> {
    return this.runInForeground(() => this.params.promptHandler.chooseOptions(prompt))
  }

  requestPermission(name: PermissionName): Promise<boolean> {
    return this.runInForeground(async () => !this.deniedPermissions.has(name))
  }

  /** As on Android, a system screen sends the app to the background while it is open. */
  async runInForeground<Result>(showScreen: () => Promise<Result>): Promise<Result> {
    this.appLifecycle.setState("background")
    try {
      return await showScreen()
    } finally {
      this.appLifecycle.setState("active")
    }
  }
}
