export interface FileReader {
  readonly sizeBytes: number
  /** Returns the next `byteCount` bytes, or fewer only at the end of the file. */
  read(byteCount: number): Promise<Uint8Array>
  close(): Promise<void>
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>
  close(): Promise<void>
}

export type WriteMode = "truncate" | "append"

/** Entries are named by percent-encoded `file://` URIs with no trailing slash. */
export interface FileSystem {
  /** Durable private storage that the system's own backups leave out. */
  readonly storageDirectory: string
  readonly cacheDirectory: string
  /** Every directory in which the app or a library may leave plaintext, the cache included. */
  readonly temporaryDirectories: readonly string[]

  openReader(uri: string): Promise<FileReader>
  /** Creates the file when it is missing. Its directory must exist. */
  openWriter(uri: string, mode: WriteMode): Promise<FileWriter>
  /** Resolves once the file's content and directory entry would survive a power cut. */
  syncFile(uri: string): Promise<void>
  /** Returns null when there is no such file. */
  getFileSize(uri: string): Promise<number | null>
  /** Rejects when `targetUri` exists. `sourceUri` may also be an Android `content://` URI. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>
  /** Rejects when `targetUri` exists. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(uri: string): Promise<void>
  /** Returns decoded entry names, or none when the directory is missing. */
  listDirectory(uri: string): Promise<string[]>
  /** Deletes a file or a whole directory, and accepts a missing one. */
  deleteEntry(uri: string): Promise<void>
  getAvailableBytes(): Promise<number>
}
