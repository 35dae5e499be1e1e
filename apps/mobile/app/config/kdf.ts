/** Argon2id cost. */
export interface KdfParams {
  memKiB: number
  iters: number
}

export interface KdfProfile {
  pin: KdfParams
  invite: KdfParams
  backup: KdfParams
}

export const PRODUCTION_KDF_PROFILE: KdfProfile = {
  pin: { memKiB: 64 * 1024, iters: 3 },
  invite: { memKiB: 64 * 1024, iters: 3 },
  backup: { memKiB: 256 * 1024, iters: 3 },
}
