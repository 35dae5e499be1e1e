import { Mutex } from "async-mutex"
import { createStore } from "zustand/vanilla"

import type { LifecycleState } from "@/services/appLifecycle"
import type { Services } from "@/services/services"
import type { Unsubscribe } from "@/services/subscription"

import { runInBackground } from "./backgroundTask"
import type { DeviceContext } from "./context"
import { CorruptVaultError, eraseCorruptVault, isDatabaseCorruption } from "./corruptVault"
import { DeferredResults } from "./DeferredResults"
import { type LaunchStatus, recoverStorage } from "./launch"
import { openVault, type UnlockedVault } from "./unlockedVault"
import { AbortError, throwIfAborted } from "../async/abort"
import { loadBiometricState } from "../auth/biometricState"
import { resetFailedPrompts } from "../auth/biometricUnlock"
import { eraseSlotKeys, type SlotContent, type VaultKeys } from "../auth/keySlots"
import { completeOnboarding } from "../auth/onboarding"
import { checkUnlockPin } from "../auth/pinChecks"
import { replaceSlotKeys } from "../auth/pinSettings"
import { type PinResult, PinThrottle } from "../auth/PinThrottle"
import { deleteUnreferencedVaults } from "../auth/vaultDirectories"
import { markPendingWipe } from "../auth/wipe"
import { loadDeviceSettings } from "../settings/deviceSettings"
import { getSharedDirectory } from "../storage/temporaryFiles"

export type SessionState =
  | { status: "starting" | "storageError" | LaunchStatus; vault: null }
  | { status: "unlocked"; vault: UnlockedVault }

/** The app's state machine, from launch through onboarding or unlock to lock or wipe. */
export class Session {
  readonly device: DeviceContext
  readonly store = createStore<SessionState>(() => ({ status: "starting", vault: null }))
  /** Changes only after auto-lock has run, so a vault that is due to lock is never uncovered. */
  readonly lifecycleStore = createStore<LifecycleState>(() => "active")
  /** Serializes opening, closing and recovery, which share directories. */
  private readonly mutex = new Mutex()
  private unsubscribe: Unsubscribe | null = null

  constructor(private readonly services: Services) {
    this.device = {
      services,
      deviceSettings: loadDeviceSettings(services.keyValueStorage),
      biometricState: loadBiometricState(services.keyValueStorage),
      throttle: new PinThrottle(services),
      slotMutex: new Mutex(),
      deferredResults: new DeferredResults(),
    }
  }

  async start(): Promise<void> {
    this.unsubscribe = this.services.appLifecycle.subscribe((state) =>
      this.handleLifecycleState(state),
    )
    await this.loadStorage()
  }

  async stop(): Promise<void> {
    this.unsubscribe?.()
    this.lockVault()
    await this.mutex.waitForUnlock()
  }

  /** Never rejects: a failure leaves storage untouched, in the retryable `storageError` state. */
  async loadStorage(): Promise<void> {
    this.store.setState({ status: "starting", vault: null })
    try {
      this.device.throttle.refreshLockout()
      const status = await this.mutex.runExclusive(() =>
        this.device.slotMutex.runExclusive(() => recoverStorage(this.device)),
      )
      this.store.setState({ status, vault: null })
    } catch (error) {
      this.services.crashReporter.reportError(error)
      this.store.setState({ status: "storageError", vault: null })
    }
  }

  /** Completes onboarding with an empty vault, or with a restored one from `stageVault`. */
  async createVault(pin: string, vaultKeys?: VaultKeys): Promise<PinResult<UnlockedVault>> {
    return this.unlockIfAccepted(await completeOnboarding(this.device, pin, vaultKeys))
  }

  async unlockWithPin(pin: string): Promise<PinResult<UnlockedVault>> {
    return this.unlockIfAccepted(await checkUnlockPin(this.device, pin))
  }

  /** Opens a slot that a PIN check or the biometric entry has already produced. */
  async unlockWithSlot(
    slot: SlotContent,
    { isAfterSystemUi = false } = {},
  ): Promise<UnlockedVault> {
    const { appLifecycle, crashReporter, display } = this.services
    return this.mutex.runExclusive(async () => {
      const { vault: currentVault } = this.store.getState()
      if (currentVault) return currentVault
      await display
        .setCaptureBlocked(true)
        .catch((error: unknown) => crashReporter.reportError(error))
      resetFailedPrompts(this.device)
      const vault = await this.openVaultOrLock(slot)
      this.store.setState({ status: "unlocked", vault })
      runInBackground(vault, vault.files.deleteReleasedFiles())
      runInBackground(vault, vault.chat.start())
      vault.panicShake.start()
      // The app may have left the foreground while the key was being derived.
      const lifecycleState = appLifecycle.getState()
      if (isAfterSystemUi && lifecycleState === "background") vault.autoLock.startReturnGrace()
      vault.autoLock.handleLifecycleState(lifecycleState)
      return vault
    })
  }

  /** Leads to Lock instead of opening `slot`, unless its vault is already being opened. */
  async discardSlot(slot: SlotContent): Promise<void> {
    await this.mutex.runExclusive(() => {
      if (this.store.getState().vault) return
      eraseSlotKeys(slot)
      this.store.setState({ status: "locked", vault: null })
    })
  }

  /** Takes effect synchronously; the database and temporary files are released just after. */
  lockVault(): void {
    this.closeVault("locked")
  }

  /** Swaps the open vault for one from `stageVault`. `pinKey` comes from `confirmPin`. */
  async replaceVault(
    vault: UnlockedVault,
    vaultKeys: VaultKeys,
    pinKey: Uint8Array,
  ): Promise<UnlockedVault> {
    const { fileSystem } = this.services
    const { slot, list } = await replaceSlotKeys(vault, vaultKeys, pinKey)
    // A vault that locked meanwhile stays locked; the next launch deletes the replaced directory.
    throwIfAborted(vault.signal)

    this.closeVault("starting")
    try {
      await this.mutex.runExclusive(() => deleteUnreferencedVaults(fileSystem, list))
      return await this.unlockWithSlot(slot)
    } catch (error) {
      await this.loadStorage()
      throw error
    }
  }

  /** Emergency clear: erases the open vault and its decoys. Rejects if it has locked. */
  async wipeVault(): Promise<void> {
    const { vault } = this.store.getState()
    if (!vault) throw new AbortError()
    markPendingWipe(this.services, vault.slot)
    this.closeVault("starting")
    await this.loadStorage()
  }

  /** Erases vault files whose keys are missing, which leads to onboarding. */
  async resetStorage(): Promise<void> {
    const { status } = this.store.getState()
    if (status !== "keysMissing") throw new Error(`status must be keysMissing, received ${status}`)
    markPendingWipe(this.services, null)
    await this.loadStorage()
  }

  /** Erases the content of the vault that failed to open. Its PIN then opens an empty vault. */
  async resetCorruptVault(error: CorruptVaultError): Promise<void> {
    await this.mutex.runExclusive(() => eraseCorruptVault(this.services.fileSystem, error))
  }

  private async openVaultOrLock(slot: SlotContent): Promise<UnlockedVault> {
    try {
      return await openVault(this.device, slot, () => this.lockVault())
    } catch (cause) {
      eraseSlotKeys(slot)
      // `slot` is already stored, so onboarding would refuse any other PIN from here on.
      this.store.setState({ status: "locked", vault: null })
      throw isDatabaseCorruption(cause) ? new CorruptVaultError(slot.vaultId, { cause }) : cause
    }
  }

  private async unlockIfAccepted(
    result: PinResult<SlotContent>,
  ): Promise<PinResult<UnlockedVault>> {
    if (result.status !== "accepted") return result
    return { status: "accepted", value: await this.unlockWithSlot(result.value) }
  }

  private closeVault(status: "locked" | "starting"): void {
    const { vault } = this.store.getState()
    if (!vault) return
    vault.autoLock.stopTimer()
    const closing = vault.close()
    this.store.setState({ status, vault: null })
    runInBackground(
      this.device,
      this.mutex.runExclusive(() => closing),
    )
  }

  private handleLifecycleState(state: LifecycleState): void {
    const { fileSystem } = this.services
    const { status, vault } = this.store.getState()
    vault?.autoLock.handleLifecycleState(state)
    // A launch in the background cannot read the keychain of a locked phone.
    if (state === "active" && status === "storageError") void this.loadStorage()
    if (state !== "background" && this.lifecycleStore.getState() === "background") {
      runInBackground(this.device, fileSystem.deleteEntry(getSharedDirectory(fileSystem)))
    }
    this.lifecycleStore.setState(state, true)
  }
}
