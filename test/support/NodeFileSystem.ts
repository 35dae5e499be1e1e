import fs from "node:fs"
import { fileURLToPath } from "node:url"

import { joinUri } from "@/core/storage/paths"
import { GIBIBYTE } from "@/core/units"
import type { FileReader, FileSystem, FileWriter, WriteMode } from "@/services/fileSystem"

/** Real files under `rootDirectory`. Reads and writes are synchronous, as they are on a phone. */
export class NodeFileSystem implements FileSystem {
  readonly storageDirectory: string
  readonly cacheDirectory: string
  readonly temporaryDirectories: string[]
  availableBytes = 64 * GIBIBYTE

  constructor(rootDirectory: string) {
    this.storageDirectory = joinUri(rootDirectory, "storage")
    this.cacheDirectory = joinUri(rootDirectory, "cache")
    this.temporaryDirectories = [this.cacheDirectory]
    for (const uri of [this.storageDirectory, this.cacheDirectory]) {
      fs.mkdirSync(fileURLToPath(uri), { recursive: true })
    }
  }

  async openReader(uri: string): Promise<FileReader> {
    const descriptor = fs.openSync(fileURLToPath(uri), "r")
    return {
      sizeBytes: fs.fstatSync(descriptor).size,
      async read(byteCount) {
        const bytes = new Uint8Array(Buffer.allocUnsafeSlow(byteCount).buffer)
        return bytes.subarray(0, fs.readSync(descriptor, bytes))
      },
      close: async () => fs.closeSync(descriptor),
    }
  }

  async openWriter(uri: string, mode: WriteMode): Promise<FileWriter> {
    const descriptor = fs.openSync(fileURLToPath(uri), mode === "append" ? "a" : "w")
    return {
      write: async (bytes) => fs.writeFileSync(descriptor, bytes),
      close: async () => fs.closeSync(descriptor),
    }
  }

  async syncFile(uri: string): Promise<void> {
    const descriptor = fs.openSync(fileURLToPath(uri), "r+")
    fs.fsyncSync(descriptor)
    fs.closeSync(descriptor)
  }

  async getFileSize(uri: string): Promise<number | null> {
    return fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null
  }

  async copyFile(sourceUri: string, targetUri: string): Promise<void> {
    fs.copyFileSync(fileURLToPath(sourceUri), fileURLToPath(targetUri), fs.constants.COPYFILE_EXCL)
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    fs.linkSync(fileURLToPath(sourceUri), fileURLToPath(targetUri))
    fs.unlinkSync(fileURLToPath(sourceUri))
  }

  async createDirectory(uri: string): Promise<void> {
    fs.mkdirSync(fileURLToPath(uri), { recursive: true })
  }

  async listDirectory(uri: string): Promise<string[]> {
    return fs.existsSync(fileURLToPath(uri)) ? fs.readdirSync(fileURLToPath(uri)) : []
  }

  async deleteEntry(uri: string): Promise<void> {
    fs.rmSync(fileURLToPath(uri), { recursive: true, force: true })
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes
  }
}
