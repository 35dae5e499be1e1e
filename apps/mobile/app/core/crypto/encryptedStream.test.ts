import { randomBytes } from "node:crypto"

import { loadSodium } from "@dev/fakes/loadSodium"

import { collectBytes, createByteSource } from "./byteStream"
import {
  CHUNK_BYTES,
  computeEncryptedBytes,
  CorruptStreamError,
  decryptStream,
  encryptStream,
} from "./encryptedStream"

const SECRET = { key: new Uint8Array(32).fill(7), streamId: "file-1" }
const BOUNDARY_SIZES = [0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES]

async function encryptToParts(plaintext) {
  const parts = []
  const source = createByteSource([new Uint8Array(plaintext)])
  for await (const part of encryptStream(await loadSodium(), source, SECRET)) parts.push(part)
  return parts
}

async function decryptParts(parts, secret = SECRET) {
  return collectBytes(decryptStream(await loadSodium(), createByteSource(parts), secret))
}

describe("encryptStream", () => {
  it.each(BOUNDARY_SIZES)("round-trips %i bytes", async (sizeBytes) => {
    const plaintext = randomBytes(sizeBytes)

    const decrypted = await decryptParts(await encryptToParts(plaintext))

    expect(plaintext.equals(decrypted)).toBe(true)
  })

  it.each(BOUNDARY_SIZES)("writes the computed size for %i bytes", async (sizeBytes) => {
    const ciphertext = await collectBytes(await encryptToParts(randomBytes(sizeBytes)))

    expect(ciphertext.length).toBe(computeEncryptedBytes(sizeBytes))
  })

  it("uses a new nonce for each stream", async () => {
    const [, firstChunk] = await encryptToParts(new Uint8Array(32))
    const [, secondChunk] = await encryptToParts(new Uint8Array(32))

    expect(firstChunk.slice(0, 32)).not.toEqual(secondChunk.slice(0, 32))
  })

  it("uses a new nonce for each chunk", async () => {
    const [, firstChunk, secondChunk] = await encryptToParts(new Uint8Array(2 * CHUNK_BYTES))

    expect(firstChunk.slice(0, 32)).not.toEqual(secondChunk.slice(0, 32))
  })
})

describe("decryptStream", () => {
  it.each([
    ["reordered chunks", ([header, first, second, last]) => [header, second, first, last]],
    ["a missing chunk", ([header, first, , last]) => [header, first, last]],
    ["truncation at a chunk boundary", (parts) => parts.slice(0, -1)],
    ["truncation inside a chunk", ([header, first]) => [header, first.subarray(0, 100)]],
    ["appended bytes", (parts) => [...parts, Uint8Array.of(0)]],
    ["an altered header", ([header, ...chunks]) => [header.with(5, header[5] ^ 1), ...chunks]],
    ["an unknown version", ([header, ...chunks]) => [header.with(0, 2), ...chunks]],
    ["an empty file", () => []],
  ])("rejects %s", async (_name, alterParts) => {
    const parts = await encryptToParts(randomBytes(2 * CHUNK_BYTES + 10))

    await expect(decryptParts(alterParts(parts))).rejects.toThrow(CorruptStreamError)
  })

  it("rejects a stream that was written under another id", async () => {
    const parts = await encryptToParts(randomBytes(10))

    await expect(decryptParts(parts, { ...SECRET, streamId: "file-2" })).rejects.toThrow(
      CorruptStreamError,
    )
  })
})
