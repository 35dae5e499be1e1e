import { PRODUCTION_KDF_PROFILE } from "@/config/kdf"
import type { Services } from "@/services/services"
import { FakeBackupProvider } from "@test/support/FakeBackupProvider"

import { createFakeServices, type FakeServices } from "../fakes/createFakeServices"
import { FakeGallery } from "../fakes/FakeGallery"
import { FakeNetwork } from "../fakes/FakeNetwork"
import { FakeSecureStorage } from "../fakes/FakeSecureStorage"
import { FakeSystem } from "../fakes/FakeSystem"
import { InMemoryKeyValueStorage } from "../fakes/InMemoryKeyValueStorage"
import { loadSodium } from "../fakes/loadSodium"
import { addSampleContacts } from "../samples/addSampleContacts"
import { addSampleMedia } from "../samples/addSampleMedia"
import { browserClock } from "./services/browserClock"
import { BrowserFileSystem } from "./services/BrowserFileSystem"
import { BrowserMediaProcessor } from "./services/BrowserMediaProcessor"
import { BrowserPromptHandler } from "./services/BrowserPromptHandler"
import { createVideoSurface } from "./services/createVideoSurface"
import { IndexedDbMap } from "./services/IndexedDbMap"
import { LocalStorageMap } from "./services/LocalStorageMap"
import { createSqlJsDriver } from "./services/sqlJsDriver"

interface PreviewServices extends FakeServices {
  fileSystem: BrowserFileSystem
  gallery: FakeGallery
  network: FakeNetwork
  secureStorage: FakeSecureStorage
  backupProvider: FakeBackupProvider
}

export interface PreviewDevice {
  services: Services & PreviewServices
  system: FakeSystem
  promptHandler: BrowserPromptHandler
}

declare global {
  interface Window {
    /** Lets the browser tests operate the phone's stand-ins. */
    previewDevice?: PreviewDevice
  }
}

/** Loads the phone that the browser stores under `deviceName`, so a reload is a relaunch. */
export async function createPreviewDevice(deviceName: string): Promise<PreviewDevice> {
  const promptHandler = new BrowserPromptHandler()
  const fileSystem = new BrowserFileSystem(await IndexedDbMap.load(`files/${deviceName}`))
  const systemStorage = new InMemoryKeyValueStorage(new LocalStorageMap(`system/${deviceName}`))
  const isNewDevice = systemStorage.listKeys().length === 0
  const baseServices = { sodium: await loadSodium(), clock: browserClock, fileSystem }
  const system = new FakeSystem({
    ...baseServices,
    systemDirectory: "file:///system",
    systemStorage,
    promptHandler,
  })
  const network = new FakeNetwork((url, init) => fetch(url, init), fileSystem)
  const mediaProcessor = new BrowserMediaProcessor(fileSystem)

  const services = {
    ...baseServices,
    ...createFakeServices(system),
    config: { relayUrl: getRelayUrl(), kdf: PRODUCTION_KDF_PROFILE },
    mediaProcessor,
    network,
    backupProvider: new FakeBackupProvider(system, await IndexedDbMap.load("drive"), network),
    databaseDriver: await createSqlJsDriver(fileSystem),
    gallery: new FakeGallery(system, (uri, kind) => mediaProcessor.renderDataUri(uri, kind)),
    keyValueStorage: new InMemoryKeyValueStorage(new LocalStorageMap(`settings/${deviceName}`)),
    secureStorage: new FakeSecureStorage(new LocalStorageMap(`keychain/${deviceName}`)),
    VideoSurface: createVideoSurface(fileSystem),
  }
  services.crashReporter.subscribe(console.error)
  if (isNewDevice) {
    addSampleContacts(services.addressBook)
    await addSampleMedia(services.gallery)
  }
  return { services, system, promptHandler }
}

function getRelayUrl(): string {
  const port = new URLSearchParams(location.search).get("relayPort") ?? "4000"
  return `http://${location.hostname}:${port}`
}
