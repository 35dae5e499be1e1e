export interface StoredArchive {
  id: string
  /** Not unique: a vault's new archive shares the name of the one that it supersedes. */
  name: string
  sizeBytes: number
}

export interface ArchiveUpload {
  name: string
  sizeBytes: number
  /** Can be iterated only once. */
  chunks: AsyncIterable<Uint8Array>
  /** Receives the number of bytes that the store has accepted so far. */
  onProgress?: (storedBytes: number) => void
}

/** `end` is exclusive. */
export interface ByteRange {
  start: number
  end: number
}

/** One account's archives. A failure that the user can act on rejects with `BackupError`. */
export interface BackupStore {
  /** Adds an archive and replaces none. It is listed only once all of it is stored. */
  uploadArchive(upload: ArchiveUpload, signal?: AbortSignal): Promise<StoredArchive>
  getLatestArchive(name: string, signal?: AbortSignal): Promise<StoredArchive | null>
  /** Returns the archives of every vault, newest first. */
  listArchives(signal?: AbortSignal): Promise<StoredArchive[]>
  downloadArchive(archiveId: string, range: ByteRange, signal?: AbortSignal): Promise<Uint8Array>
  /** Accepts an archive that is already gone. */
  deleteArchive(archiveId: string, signal?: AbortSignal): Promise<void>
}

export interface BackupProvider {
  /** False in a build that has no Google client id. */
  readonly isConfigured: boolean
  /** Opens the sign-in page. Returns a refresh token, or null when the user cancels. */
  signIn(): Promise<string | null>
  openStore(refreshToken: string): BackupStore
}
