import { screen } from "@testing-library/react-native"

import type { ExternalFile } from "@dev/fakes/FakeSystem"

import type { ChatDevice } from "../chat/ChatDevice"
import { renderConversation } from "../chat/chatScreens"
import { type ChatPair, createChatPair } from "../chat/createChatPair"
import { pressButton } from "../interactions"

/** Renders Bob's conversation. The test drives Alice through core. */
export async function renderChatPair(): Promise<ChatPair> {
  const pair = await createChatPair()
  await renderConversation(pair.bob)
  return pair
}

/** Adds `files` to the gallery, and picks them in that order. */
export async function pickGalleryFiles(
  { services }: ChatDevice,
  ...files: ExternalFile[]
): Promise<void> {
  for (const file of [...files].reverse()) await services.gallery.addAsset(file)
  await pressButton("Attach")
  await pressButton(/^Photo or video/)
}

/** True when any mounted image, covered or not, holds `bytes`. */
export function isImageRendered(bytes: Uint8Array): boolean {
  const suffix = `;base64,${Buffer.from(bytes).toString("base64")}`
  return screen.UNSAFE_root.findAll(({ props }) => props.source?.uri?.endsWith(suffix)).length > 0
}
