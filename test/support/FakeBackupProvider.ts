import type { BackupProvider } from "@/services/backupProvider"
import type { FakeSystem } from "@dev/fakes/FakeSystem"

export class FakeBackupProvider implements BackupProvider {
  isConfigured = true

  /** Phones that share `archives` are signed in to the same account. */
  constructor(
    readonly system: FakeSystem,
    readonly archives: Map<string, Uint8Array>,
  ) {}
}
