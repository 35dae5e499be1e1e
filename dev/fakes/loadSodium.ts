import libsodium from "libsodium-wrappers-sumo"

import type { Sodium } from "@/services/sodium"

/** Real libsodium, compiled to WebAssembly, and limited to what the native binding offers. */
export async function loadSodium(): Promise<Sodium> {
  await libsodium.ready
  return {
    crypto_aead_xchacha20poly1305_ietf_encrypt:
      libsodium.crypto_aead_xchacha20poly1305_ietf_encrypt,
    crypto_aead_xchacha20poly1305_ietf_decrypt:
      libsodium.crypto_aead_xchacha20poly1305_ietf_decrypt,
    crypto_generichash: libsodium.crypto_generichash,
    crypto_pwhash: libsodium.crypto_pwhash,
    randombytes_buf: libsodium.randombytes_buf,
    to_base64: (bytes, variant) => libsodium.to_base64(bytes, variant),
  }
}
