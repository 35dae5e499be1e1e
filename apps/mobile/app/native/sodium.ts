import {
  crypto_aead_xchacha20poly1305_ietf_decrypt,
  crypto_aead_xchacha20poly1305_ietf_encrypt,
  crypto_generichash,
  crypto_pwhash,
  randombytes_buf,
  to_base64,
} from "react-native-libsodium"

import type { Sodium } from "@/services/sodium"

/** The package's types describe its web build. Check `src/lib.native.ts` before adding a function. */
export const nativeSodium: Sodium = {
  crypto_aead_xchacha20poly1305_ietf_decrypt,
  crypto_aead_xchacha20poly1305_ietf_encrypt,
  crypto_generichash,
  crypto_pwhash,
  randombytes_buf,
  to_base64,
}
