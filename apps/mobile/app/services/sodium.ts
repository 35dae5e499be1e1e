/**
 * The part of libsodium that Alcove uses, under libsodium's own names. Every call is synchronous.
 * Callers go through `core/crypto/primitives`, which checks lengths that the native binding does not.
 */
export interface Sodium {
  crypto_aead_xchacha20poly1305_ietf_encrypt(
    message: Uint8Array,
    associatedData: string,
    secretNonce: null,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array
  /** Throws when the ciphertext does not authenticate. */
  crypto_aead_xchacha20poly1305_ietf_decrypt(
    secretNonce: null,
    ciphertext: Uint8Array,
    associatedData: string,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array
  crypto_generichash(hashLength: number, message: Uint8Array, key: Uint8Array | null): Uint8Array
  crypto_pwhash(
    keyLength: number,
    password: Uint8Array,
    salt: Uint8Array,
    passCount: number,
    memoryBytes: number,
    algorithm: number,
  ): Uint8Array
  randombytes_buf(length: number): Uint8Array
  to_base64(bytes: Uint8Array, variant: number): string
}
