import type { Message, PreparedAttachment } from "@/core/chat/types"
import { FAKE_AUDIO_BYTES_PER_SECOND } from "@dev/fakes/FakeAudio"

import { type ChatPair, waitUntilSettled } from "../chat/createChatPair"

/** Sends from Alice, and returns Bob's message once he has stored its file. */
export async function deliverAttachment(
  pair: ChatPair,
  overrides: Partial<PreparedAttachment> = {},
  bytes?: Uint8Array,
): Promise<Message> {
  const id = await pair.alice.sendAttachment(overrides, bytes)
  await waitUntilSettled(pair)
  const message = await pair.bob.getMessage(id)
  if (!message) throw new Error(`Bob has no message with id=${id}`)
  return message
}

export function deliverVoiceNote(pair: ChatPair, durationSec = 20): Promise<Message> {
  const note = { type: "voice", mime: "audio/mp4", durationSec } as const
  return deliverAttachment(pair, note, new Uint8Array(durationSec * FAKE_AUDIO_BYTES_PER_SECOND))
}
