import fs from "node:fs"
import path from "node:path"
import { fileURLToPath } from "node:url"

import type { TestServices } from "./createTestServices"

/** Returns the path of every file below `directoryUri`. */
export function listFilePaths(directoryUri: string): string[] {
  const directory = fileURLToPath(directoryUri)
  return fs
    .readdirSync(directory, { recursive: true, encoding: "utf8" })
    .map((name) => path.join(directory, name))
    .filter((entryPath) => fs.statSync(entryPath).isFile())
}

/** Returns all that the app has stored, as someone who copied the phone would see it. */
export function readStoredContent({
  fileSystem,
  keyValueStorage,
  secureStorage,
}: TestServices): Buffer {
  const filePaths = [fileSystem.storageDirectory, fileSystem.cacheDirectory].flatMap(listFilePaths)
  const text = JSON.stringify([filePaths, [...keyValueStorage.entries], [...secureStorage.entries]])
  return Buffer.concat([
    Buffer.from(text),
    ...filePaths.map((filePath) => fs.readFileSync(filePath)),
  ])
}

/** Flips one bit of a file. A negative `byteIndex` counts from the end. */
export function corruptFile(uri: string, byteIndex = -1): void {
  const bytes = fs.readFileSync(fileURLToPath(uri))
  const offset = byteIndex < 0 ? bytes.length + byteIndex : byteIndex
  bytes.writeUInt8(bytes.readUInt8(offset) ^ 1, offset)
  fs.writeFileSync(fileURLToPath(uri), bytes)
}
