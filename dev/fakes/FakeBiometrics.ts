import type {
  BiometricReadResult,
  BiometricRefusal,
  Biometrics,
  BiometricSensor,
  BiometricWriteResult,
} from "@/services/biometrics"

import type { FakeSystem } from "./FakeSystem"

const SECRET_STORAGE_KEY = "biometricSecret"

export class FakeBiometrics implements Biometrics {
  sensor: BiometricSensor | null = { kind: "fingerprint", isEnrolled: true }

  constructor(private readonly system: FakeSystem) {}

  async getSensor(): Promise<BiometricSensor | null> {
    return this.sensor
  }

  async storeSecret(secret: string, promptTitle: string): Promise<BiometricWriteResult> {
    const refusal = await this.showPrompt(promptTitle)
    if (refusal) return refusal
    this.system.params.systemStorage.setItem(SECRET_STORAGE_KEY, secret)
    return { status: "stored" }
  }

  async readSecret(promptTitle: string): Promise<BiometricReadResult> {
    const secret = this.system.params.systemStorage.getItem(SECRET_STORAGE_KEY)
    if (secret === null) return { status: "missing" }
    return (await this.showPrompt(promptTitle)) ?? { status: "read", secret }
  }

  async deleteSecret(): Promise<void> {
    this.system.params.systemStorage.deleteItem(SECRET_STORAGE_KEY)
  }

  /** Adds a fingerprint in the phone's settings, which invalidates the protected entry. */
  changeEnrollment(): void {
    void this.deleteSecret()
  }

  /** Resolves to null on a match. */
  private async showPrompt(title: string): Promise<BiometricRefusal | null> {
    if (!this.sensor?.isEnrolled) return { status: "failed" }
    const options = [
      { id: "match", label: "Match" },
      { id: "mismatch", label: "No match" },
    ]
    const [answer] = await this.system.showPrompt({ name: "biometrics", title, options })
    if (answer === "match") return null
    return { status: answer === undefined ? "cancelled" : "failed" }
  }
}
