import type { AccelerationSample } from "@/services/accelerometer"
import type { Unsubscribe } from "@/services/subscription"

import { ShakeDetector, type ShakeReading } from "./ShakeDetector"
import { runInBackground } from "../session/backgroundTask"
import type { VaultContext } from "../session/context"

type TrialListener = (reading: ShakeReading) => void

/** Locks the vault and leaves the app on a shake. The sensor runs only while the setting is on. */
export class PanicShake {
  private unsubscribeSensor: Unsubscribe | null = null
  private trialListener: TrialListener | null = null

  constructor(
    private readonly vault: VaultContext,
    private readonly lockVault: () => void,
  ) {}

  /** Runs until the vault locks. */
  start(): void {
    const { settings, signal } = this.vault
    settings.store.subscribe(() => this.updateSubscription())
    signal.addEventListener("abort", () => this.updateSubscription())
    this.updateSubscription()
  }

  /** Until it is unsubscribed, `listener` receives every reading and a shake locks nothing. */
  startTrial(listener: TrialListener): Unsubscribe {
    this.trialListener = listener
    return () => {
      this.trialListener = null
    }
  }

  private updateSubscription(): void {
    const { services, settings, signal } = this.vault
    if (signal.aborted || !settings.getValue().panicShake) {
      this.unsubscribeSensor?.()
      this.unsubscribeSensor = null
    } else if (!this.unsubscribeSensor) {
      const detector = new ShakeDetector()
      this.unsubscribeSensor = services.accelerometer.subscribe((sample) =>
        this.handleSample(detector, sample),
      )
    }
  }

  private handleSample(detector: ShakeDetector, sample: AccelerationSample): void {
    const { services, settings } = this.vault
    const reading = detector.addSample(sample, settings.getValue().shakeThreshold)
    if (this.trialListener) {
      this.trialListener(reading)
    } else if (reading.isShake) {
      this.lockVault()
      runInBackground({ services }, services.launcher.moveToBackground())
    }
  }
}
