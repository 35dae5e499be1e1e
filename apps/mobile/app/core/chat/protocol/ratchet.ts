/**
 * The Double Ratchet (https://signal.org/docs/specifications/doubleratchet/, section 3). Every
 * function returns a new state and leaves its argument unchanged.
 */
import { hex } from "@scure/base"
import { z } from "zod"

import type { Sodium } from "@/services/sodium"

import {
  computeSharedSecret,
  generateKeyPair,
  type KeyPair,
  keyPairSchema,
  keySchema,
} from "./keyAgreement"
import {
  type AeadParams,
  decryptAead,
  deriveSubkey,
  encryptAead,
  hashBytes,
  NONCE_BYTES,
} from "../../crypto/primitives"

export const MAX_SKIPPED_KEYS = 1000

const chainSchema = z.object({ key: keySchema, length: z.int() })

export const ratchetStateSchema = z.object({
  rootKey: keySchema,
  ownKeys: keyPairSchema,
  /** Null until the responder has received its first message. */
  sendingChain: chainSchema.nullable(),
  previousChainLength: z.int(),
  /** A chain's `id` is the peer's ratchet key in hexadecimal. */
  receivingChain: chainSchema.extend({ id: z.string() }).nullable(),
  /** Oldest first. */
  skippedKeys: z.array(z.object({ chainId: z.string(), index: z.int(), key: keySchema })),
})

export const ratchetHeaderSchema = z.object({
  ratchetKey: keySchema,
  previousChainLength: z.int().nonnegative(),
  index: z.int().nonnegative(),
})

export type RatchetState = z.output<typeof ratchetStateSchema>
type RatchetHeader = z.output<typeof ratchetHeaderSchema>
type Chain = z.output<typeof chainSchema>

export interface RatchetMessage {
  header: RatchetHeader
  ciphertext: Uint8Array
}

/** Returns null when `peerKey` is not a usable public key. */
export function createInitiatorState(
  sodium: Sodium,
  secret: Uint8Array,
  peerKey: Uint8Array,
): RatchetState | null {
  const ownKeys = generateKeyPair(sodium)
  const sending = advanceRoot(sodium, secret, ownKeys, peerKey)
  return (
    sending && { ...createResponderState(sending.rootKey, ownKeys), sendingChain: sending.chain }
  )
}

export function createResponderState(secret: Uint8Array, ownKeys: KeyPair): RatchetState {
  return {
    rootKey: secret,
    ownKeys,
    sendingChain: null,
    previousChainLength: 0,
    receivingChain: null,
    skippedKeys: [],
  }
}

export function encryptWithRatchet(
  sodium: Sodium,
  state: RatchetState,
  plaintext: Uint8Array,
  associatedData: string,
): { state: RatchetState; message: RatchetMessage } {
  const { ownKeys, sendingChain, previousChainLength } = state
  if (!sendingChain) throw new Error("sendingChain is null: a responder must receive first")
  const header = { ratchetKey: ownKeys.publicKey, previousChainLength, index: sendingChain.length }
  const { chain, messageKey } = advanceChain(sodium, sendingChain)
  const params = getAeadParams(messageKey, header, associatedData)
  return {
    state: { ...state, sendingChain: chain },
    message: { header, ciphertext: encryptAead(sodium, plaintext, params) },
  }
}

/** Returns null when the message does not authenticate, or its key is used up or too far ahead. */
export function decryptWithRatchet(
  sodium: Sodium,
  state: RatchetState,
  { header, ciphertext }: RatchetMessage,
  associatedData: string,
): { state: RatchetState; plaintext: Uint8Array } | null {
  const step = takeSkippedKey(state, header) ?? deriveReceivingKey(sodium, state, header)
  if (!step) return null
  const params = getAeadParams(step.messageKey, header, associatedData)
  const plaintext = decryptAead(sodium, ciphertext, params)
  return plaintext && { state: step.state, plaintext }
}

interface ReceivingStep {
  state: RatchetState
  messageKey: Uint8Array
}

function takeSkippedKey(state: RatchetState, header: RatchetHeader): ReceivingStep | null {
  const chainId = hex.encode(header.ratchetKey)
  const match = state.skippedKeys.find(
    (entry) => entry.chainId === chainId && entry.index === header.index,
  )
  if (!match) return null
  const skippedKeys = state.skippedKeys.filter((entry) => entry !== match)
  return { state: { ...state, skippedKeys }, messageKey: match.key }
}

function deriveReceivingKey(
  sodium: Sodium,
  initialState: RatchetState,
  header: RatchetHeader,
): ReceivingStep | null {
  let state: RatchetState | null = initialState
  if (hex.encode(header.ratchetKey) !== state.receivingChain?.id) {
    state = skipMessageKeys(sodium, state, header.previousChainLength)
    state &&= stepDhRatchet(sodium, state, header.ratchetKey)
  }
  state &&= skipMessageKeys(sodium, state, header.index)
  if (state?.receivingChain?.length !== header.index) return null
  const { chain, messageKey } = advanceChain(sodium, state.receivingChain)
  return { state: { ...state, receivingChain: chain }, messageKey }
}

function skipMessageKeys(
  sodium: Sodium,
  state: RatchetState,
  endIndex: number,
): RatchetState | null {
  if (!state.receivingChain) return state
  let { receivingChain } = state
  if (endIndex - receivingChain.length > MAX_SKIPPED_KEYS) return null

  const skippedKeys = [...state.skippedKeys]
  for (let index = receivingChain.length; index < endIndex; index++) {
    const step = advanceChain(sodium, receivingChain)
    skippedKeys.push({ chainId: receivingChain.id, index, key: step.messageKey })
    receivingChain = step.chain
  }
  return { ...state, receivingChain, skippedKeys: skippedKeys.slice(-MAX_SKIPPED_KEYS) }
}

function stepDhRatchet(
  sodium: Sodium,
  state: RatchetState,
  peerKey: Uint8Array,
): RatchetState | null {
  const ownKeys = generateKeyPair(sodium)
  const receiving = advanceRoot(sodium, state.rootKey, state.ownKeys, peerKey)
  const sending = receiving && advanceRoot(sodium, receiving.rootKey, ownKeys, peerKey)
  if (!receiving || !sending) return null
  return {
    rootKey: sending.rootKey,
    ownKeys,
    sendingChain: sending.chain,
    previousChainLength: state.sendingChain?.length ?? 0,
    receivingChain: { ...receiving.chain, id: hex.encode(peerKey) },
    skippedKeys: state.skippedKeys,
  }
}

/** KDF_RK. */
function advanceRoot(
  sodium: Sodium,
  rootKey: Uint8Array,
  ownKeys: KeyPair,
  peerKey: Uint8Array,
): { rootKey: Uint8Array; chain: Chain } | null {
  const sharedSecret = computeSharedSecret(ownKeys, peerKey)
  if (!sharedSecret) return null
  const extractedKey = hashBytes(sodium, sharedSecret, rootKey)
  return {
    rootKey: deriveSubkey(sodium, extractedKey, "ratchet/root"),
    chain: { key: deriveSubkey(sodium, extractedKey, "ratchet/chain"), length: 0 },
  }
}

/** KDF_CK. */
function advanceChain<Value extends Chain>(
  sodium: Sodium,
  chain: Value,
): { chain: Value; messageKey: Uint8Array } {
  const key = deriveSubkey(sodium, chain.key, "ratchet/next")
  return {
    chain: { ...chain, key, length: chain.length + 1 },
    messageKey: deriveSubkey(sodium, chain.key, "ratchet/message"),
  }
}

/** Each message key encrypts once, so the nonce is constant. */
function getAeadParams(key: Uint8Array, header: RatchetHeader, associatedData: string): AeadParams {
  const { ratchetKey, previousChainLength, index } = header
  return {
    key,
    nonce: new Uint8Array(NONCE_BYTES),
    associatedData: `${associatedData}/${hex.encode(ratchetKey)}/${previousChainLength}/${index}`,
  }
}
