import { throwIfAborted } from "@/core/async/abort"
import { waitForDelay } from "@/core/async/delay"
import { BackupError, type BackupFailure } from "@/core/backup/failures"
import { collectBytes } from "@/core/crypto/byteStream"
import { generateId } from "@/core/crypto/primitives"
import type {
  ArchiveUpload,
  BackupProvider,
  BackupStore,
  ByteRange,
  StoredArchive,
} from "@/services/backupProvider"
import type { FakeSystem } from "@dev/fakes/FakeSystem"

export const FAKE_REFRESH_TOKEN = "fake-refresh-token"

/** Google's sign-in page and one account's archives. An archive's id is `NAME/UUID`. */
export class FakeBackupProvider implements BackupProvider, BackupStore {
  isConfigured = true
  /** While set, every request fails with it. */
  failure: BackupFailure | null = null
  /** Slows each request down, so that progress states stay on screen. */
  requestDelayMs = 0

  /** Phones that share `archives` are signed in to the same account. */
  constructor(
    readonly system: FakeSystem,
    readonly archives: Map<string, Uint8Array>,
    private readonly network: { isOnline: boolean },
  ) {}

  async signIn(): Promise<string | null> {
    const [optionId] = await this.system.showPrompt({
      name: "driveSignIn",
      title: "Let Alcove keep its own data in your Google Drive?",
      options: [{ id: "allow", label: "Allow" }],
    })
    return optionId ? FAKE_REFRESH_TOKEN : null
  }

  openStore(): BackupStore {
    return this
  }

  async uploadArchive(upload: ArchiveUpload, signal?: AbortSignal): Promise<StoredArchive> {
    const { name, chunks, onProgress } = upload
    const parts: Uint8Array[] = []
    let sizeBytes = 0
    for await (const chunk of chunks) {
      await this.simulateRequest(signal)
      parts.push(chunk)
      sizeBytes += chunk.length
      onProgress?.(sizeBytes)
    }
    const id = `${name}/${generateId(this.system.params.sodium)}`
    this.archives.set(id, await collectBytes(parts))
    return { id, name, sizeBytes }
  }

  async getLatestArchive(name: string, signal?: AbortSignal): Promise<StoredArchive | null> {
    return (await this.listArchives(signal)).find((archive) => archive.name === name) ?? null
  }

  async listArchives(signal?: AbortSignal): Promise<StoredArchive[]> {
    await this.simulateRequest(signal)
    return [...this.archives]
      .map(([id, bytes]) => ({ id, name: id.slice(0, id.indexOf("/")), sizeBytes: bytes.length }))
      .reverse()
  }

  async downloadArchive(id: string, range: ByteRange, signal?: AbortSignal): Promise<Uint8Array> {
    await this.simulateRequest(signal)
    const bytes = this.archives.get(id)
    if (!bytes) throw new BackupError({ status: "archiveMissing" })
    return bytes.slice(range.start, range.end)
  }

  async deleteArchive(id: string, signal?: AbortSignal): Promise<void> {
    await this.simulateRequest(signal)
    this.archives.delete(id)
  }

  private async simulateRequest(signal: AbortSignal | undefined): Promise<void> {
    throwIfAborted(signal)
    const { clock } = this.system.params
    if (this.requestDelayMs > 0) await waitForDelay(clock, this.requestDelayMs, signal)
    if (!this.network.isOnline) throw new BackupError({ status: "offline" })
    if (this.failure) throw new BackupError(this.failure)
  }
}
