export interface Biometrics {
  /** Deletes the protected entry without a prompt, and accepts a missing one. */
  deleteSecret(): Promise<void>
}
