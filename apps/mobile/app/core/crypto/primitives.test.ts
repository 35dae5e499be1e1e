import { argon2id } from "@noble/hashes/argon2.js"
import { hex } from "@scure/base"

import { PRODUCTION_KDF_PROFILE } from "@/config/kdf"
import { loadSodium } from "@dev/fakes/loadSodium"

import { encodeUtf8 } from "./encoding"
import {
  decryptAead,
  derivePasswordKey,
  deriveSubkey,
  encodeDataUri,
  encryptAead,
  hashBytes,
} from "./primitives"

/** draft-irtf-cfrg-xchacha-03, appendix A.3.1. */
const AEAD_VECTOR = {
  key: hex.decode("808182838485868788898a8b8c8d8e8f909192939495969798999a9b9c9d9e9f"),
  nonce: hex.decode("404142434445464748494a4b4c4d4e4f5051525354555657"),
  associatedData: hex.decode("50515253c0c1c2c3c4c5c6c7"),
  plaintext: encodeUtf8(
    "Ladies and Gentlemen of the class of '99: If I could offer you only one tip for the future, sunscreen would be it.",
  ),
}
const PARAMS = { ...AEAD_VECTOR, associatedData: "context" }

let sodium
beforeAll(async () => {
  sodium = await loadSodium()
})

describe("encryptAead", () => {
  it("produces the published XChaCha20-Poly1305 tag", () => {
    const ciphertext = encryptAead(sodium, AEAD_VECTOR.plaintext, AEAD_VECTOR)

    expect(hex.encode(ciphertext.slice(-16))).toBe("c0875924c1c7987947deafd8780acf49")
  })

  it("names the length of a short nonce", () => {
    const params = { ...PARAMS, nonce: new Uint8Array(12) }

    expect(() => encryptAead(sodium, new Uint8Array(), params)).toThrow(
      "nonce must be 24 bytes, received 12",
    )
  })
})

describe("decryptAead", () => {
  it("returns null for different associated data", () => {
    const ciphertext = encryptAead(sodium, AEAD_VECTOR.plaintext, PARAMS)

    expect(decryptAead(sodium, ciphertext, { ...PARAMS, associatedData: "other" })).toBeNull()
  })

  it("keeps a ciphertext shorter than the tag away from the native binding", () => {
    const decrypt = jest.fn()

    decryptAead({ crypto_aead_xchacha20poly1305_ietf_decrypt: decrypt }, new Uint8Array(15), PARAMS)

    expect(decrypt).not.toHaveBeenCalled()
  })
})

describe("hashBytes", () => {
  it("produces the published BLAKE2b-256 digest of 'abc'", () => {
    expect(hex.encode(hashBytes(sodium, encodeUtf8("abc")))).toBe(
      "bddd813c634239723171ef3fee98579b94964e3bb1cb3e427262c8c068d52319",
    )
  })
})

describe("deriveSubkey", () => {
  it("gives each label its own key", () => {
    expect(deriveSubkey(sodium, PARAMS.key, "files")).not.toEqual(
      deriveSubkey(sodium, PARAMS.key, "database"),
    )
  })
})

describe("derivePasswordKey", () => {
  it("agrees with an independent Argon2id implementation", () => {
    const salt = encodeUtf8("0123456789abcdef")

    const key = derivePasswordKey(sodium, "00123", salt, { memKiB: 64, iters: 3 })

    expect(hex.encode(key)).toBe(
      hex.encode(argon2id("00123", salt, { m: 64, t: 3, p: 1, dkLen: 32 })),
    )
  })

  it("is configured for 64 MiB per PIN or invite, and 256 MiB per backup, in 3 passes", () => {
    expect(PRODUCTION_KDF_PROFILE).toEqual({
      pin: { memKiB: 65_536, iters: 3 },
      invite: { memKiB: 65_536, iters: 3 },
      backup: { memKiB: 262_144, iters: 3 },
    })
  })
})

describe("encodeDataUri", () => {
  it("uses padded standard base64", () => {
    expect(encodeDataUri(sodium, Uint8Array.of(251, 255), "image/png")).toBe(
      "data:image/png;base64,+/8=",
    )
  })
})
