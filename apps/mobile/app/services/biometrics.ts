export type BiometricKind = "fingerprint" | "face" | "iris" | "touchId" | "faceId"

export interface BiometricSensor {
  kind: BiometricKind
  /** Whether a biometric that is strong enough to protect a key is enrolled and usable. */
  isEnrolled: boolean
}

export type BiometricRefusal = { status: "cancelled" | "failed" }

export type BiometricWriteResult = { status: "stored" } | BiometricRefusal

/** `missing` also stands for an entry that a change of the enrolled biometrics invalidated. */
export type BiometricReadResult =
  { status: "read"; secret: string } | { status: "missing" } | BiometricRefusal

/** The phone's sensor, and one keychain entry that only the biometrics enrolled now can read. */
export interface Biometrics {
  /** Returns null on a phone with no sensor. */
  getSensor(): Promise<BiometricSensor | null>
  /** Shows the system prompt, and replaces the entry only if it succeeds. */
  storeSecret(secret: string, promptTitle: string): Promise<BiometricWriteResult>
  /** Shows the system prompt, unless the entry is missing. */
  readSecret(promptTitle: string): Promise<BiometricReadResult>
  /** Deletes the protected entry without a prompt, and accepts a missing one. */
  deleteSecret(): Promise<void>
}
