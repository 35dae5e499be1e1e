import vm from "node:vm"

import type { KdfParams } from "@/config/kdf"
import { joinUri } from "@/core/storage/paths"
import type { Services } from "@/services/services"
import { createFakeServices } from "@dev/fakes/createFakeServices"
import { FakeGallery } from "@dev/fakes/FakeGallery"
import { FakeNetwork } from "@dev/fakes/FakeNetwork"
import { FakeSecureStorage } from "@dev/fakes/FakeSecureStorage"
import { FakeSystem } from "@dev/fakes/FakeSystem"
import { InMemoryKeyValueStorage } from "@dev/fakes/InMemoryKeyValueStorage"
import { loadSodium } from "@dev/fakes/loadSodium"

import { FakeBackupProvider } from "./FakeBackupProvider"
import { FakeClock } from "./FakeClock"
import { FakeMediaProcessor } from "./FakeMediaProcessor"
import { FakeVideoSurface } from "./FakeVideoSurface"
import { NodeFileSystem } from "./NodeFileSystem"
import { ScriptedPromptHandler } from "./ScriptedPromptHandler"
import { SqlCipherDriver } from "./SqlCipherDriver"

const CHEAP_KDF_PARAMS: KdfParams = { memKiB: 8, iters: 1 }

/** Node's own `fetch`; jest-expo replaces the global one with a stub. */
const nodeFetch: typeof fetch = vm.runInThisContext("fetch")

export interface TestServiceOptions {
  relayUrl?: string
  /** Phones that share this map are signed in to the same Google account. */
  driveArchives?: Map<string, Uint8Array>
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>

/** Creates one phone's services: real libsodium, SQLCipher and files, and stand-ins for the rest. */
export async function createTestServices(rootDirectory: string, options: TestServiceOptions) {
  const sodium = await loadSodium()
  const clock = new FakeClock()
  const fileSystem = new NodeFileSystem(joinUri(rootDirectory, "app"))
  const prompts = new ScriptedPromptHandler()
  const system = new FakeSystem({
    sodium,
    clock,
    fileSystem,
    systemDirectory: joinUri(rootDirectory, "system"),
    systemStorage: new InMemoryKeyValueStorage(),
    promptHandler: prompts,
  })
  const network = new FakeNetwork(nodeFetch, fileSystem)
  const kdf = { pin: CHEAP_KDF_PARAMS, invite: CHEAP_KDF_PARAMS, backup: CHEAP_KDF_PARAMS }

  const services = {
    ...createFakeServices(system),
    config: { relayUrl: options.relayUrl ?? null, kdf },
    sodium,
    clock,
    fileSystem,
    network,
    backupProvider: new FakeBackupProvider(system, options.driveArchives ?? new Map(), network),
    databaseDriver: new SqlCipherDriver(),
    gallery: new FakeGallery(system),
    keyValueStorage: new InMemoryKeyValueStorage(),
    mediaProcessor: new FakeMediaProcessor(system),
    secureStorage: new FakeSecureStorage(),
    VideoSurface: FakeVideoSurface,
  } satisfies Services
  return { ...services, system, prompts }
}
