import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { pathToFileURL } from "node:url"

import type { PinResult } from "@/core/auth/PinThrottle"
import { Session } from "@/core/session/Session"
import type { UnlockedVault } from "@/core/session/unlockedVault"
import type { Services } from "@/services/services"
import { REAL_PIN } from "@dev/testPins"

import { registerCleanup } from "./cleanup"
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from "./createTestServices"
import { FaultInjector } from "./FaultInjector"

/** One phone. Its storage outlives the app's processes, which a test starts, kills and restarts. */
export class TestDevice {
  /** Belongs to the current process. */
  faults = new FaultInjector()
  private currentSession: Session | null = null

  constructor(readonly services: TestServices) {}

  /** The session of a process that `launchSession` started. A rendered app has its own. */
  get session(): Session {
    if (!this.currentSession) throw new Error("launchSession has not been called")
    return this.currentSession
  }

  /** Kills the current process, and returns the services of a new one. */
  async startProcess(): Promise<Services> {
    await this.killProcess()
    this.faults = new FaultInjector()
    this.services.appLifecycle.setState("active")
    return this.faults.wrapServices(this.services)
  }

  /** Ends the process with no chance to clean up. */
  async killProcess(): Promise<void> {
    this.faults.killProcess()
    await this.currentSession?.stop()
    this.currentSession = null
    this.services.databaseDriver.closeAllConnections()
  }

  /** Launches or relaunches the app without its screens. */
  async launchSession(): Promise<Session> {
    const session = new Session(await this.startProcess())
    this.currentSession = session
    await session.start()
    return session
  }

  async createVault(pin = REAL_PIN): Promise<UnlockedVault> {
    return getAcceptedValue(await this.session.createVault(pin))
  }

  /** Locks the open vault, if there is one, and unlocks the vault of `pin`. */
  async unlockVault(pin = REAL_PIN): Promise<UnlockedVault> {
    this.session.lockVault()
    return getAcceptedValue(await this.session.unlockWithPin(pin))
  }

  async relaunchAndUnlock(pin = REAL_PIN): Promise<UnlockedVault> {
    await this.launchSession()
    return this.unlockVault(pin)
  }
}

export function getAcceptedValue<Value>(result: PinResult<Value>): Value {
  if (result.status !== "accepted")
    throw new Error(`Expected status=accepted, received ${result.status}`)
  return result.value
}

/** Creates a phone with a fresh install, launched and waiting at onboarding. */
export async function createTestDevice(options: TestServiceOptions = {}): Promise<TestDevice> {
  const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), "alcove-test-"))
  const device = new TestDevice(await createTestServices(pathToFileURL(rootPath).href, options))
  registerCleanup(async () => {
    await device.killProcess()
    fs.rmSync(rootPath, { recursive: true, force: true })
  })
  await device.launchSession()
  return device
}

/** Creates a phone whose new, empty vault is unlocked. */
export async function createVaultFixture(options: TestServiceOptions = {}) {
  const device = await createTestDevice(options)
  return { device, services: device.services, vault: await device.createVault() }
}
