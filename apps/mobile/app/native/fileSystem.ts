import { Directory, File, FileMode, Paths } from "expo-file-system"
import { Platform } from "react-native"

import type { FileReader, FileSystem, FileWriter, WriteMode } from "@/services/fileSystem"

import { AlcoveSystem } from "../../modules/alcove-system"

export function createNativeFileSystem(): FileSystem {
  const storageDirectory = new Directory(Paths.document, "storage")
  storageDirectory.create({ idempotent: true })
  // Documents also holds the key-value storage. Android uses the manifest's extraction rules.
  AlcoveSystem.excludeFromBackup(Paths.document.uri)
  // Several iOS libraries write to tmp, which `Paths` does not list.
  const iosDirectories =
    Platform.OS === "ios" ? [new Directory(Paths.document.parentDirectory, "tmp")] : []

  return {
    storageDirectory: getDirectoryUri(storageDirectory),
    cacheDirectory: getDirectoryUri(Paths.cache),
    temporaryDirectories: [Paths.cache, ...iosDirectories].map(getDirectoryUri),
    openReader,
    openWriter,
    getFileSize,
    listDirectory,
    deleteEntry,
    syncFile: (uri) => AlcoveSystem.syncFile(uri),
    copyFile: async (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
    moveFile: async (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),
    createDirectory: async (uri) =>
      new Directory(uri).create({ intermediates: true, idempotent: true }),
    getAvailableBytes: async () => Paths.availableDiskSpace,
  }
}

function getDirectoryUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, "")
}

async function openReader(uri: string): Promise<FileReader> {
  const handle = new File(uri).open(FileMode.ReadOnly)
  const sizeBytes = handle.size
  if (sizeBytes === null) {
    handle.close()
    throw new Error("The file handle reported no size")
  }
  return {
    sizeBytes,
    read: async (byteCount) => handle.readBytes(byteCount),
    close: async () => handle.close(),
  }
}

async function openWriter(uri: string, mode: WriteMode): Promise<FileWriter> {
  const file = new File(uri)
  // iOS does not create a missing file when opening it.
  if (!file.exists) file.create()
  const handle = file.open(mode === "append" ? FileMode.Append : FileMode.Truncate)
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() }
}

async function getFileSize(uri: string): Promise<number | null> {
  const file = new File(uri)
  return file.exists ? file.size : null
}

async function listDirectory(uri: string): Promise<string[]> {
  const directory = new Directory(uri)
  return directory.exists ? directory.list().map(({ name }) => name) : []
}

async function deleteEntry(uri: string): Promise<void> {
  // `Directory.delete` is synchronous, and a vault can hold tens of thousands of files.
  if (new Directory(uri).exists) return AlcoveSystem.deleteDirectory(uri)
  const file = new File(uri)
  if (file.exists) file.delete()
}
