import fs from "node:fs"
import { fileURLToPath } from "node:url"

import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { createChatPair, exchangeTexts, waitUntilSettled } from "@test/support/chat/createChatPair"
import { exportAndReadBack } from "@test/support/contacts/exportFixtures"

const MEDIA_BYTES = Buffer.from("SECRET-PICTURE ".repeat(50))
const TIMESTAMP = /^\[[\d :-]+\] /gm

async function readTranscript({ vault }: ChatDevice): Promise<string> {
  const { contents } = await exportAndReadBack(vault)
  return String(contents.get("Chats/Alice/Messages.txt")).replace(TIMESTAMP, "")
}

describe("an exported chat", () => {
  it("lists both sides in order", async () => {
    const pair = await createChatPair()
    await exchangeTexts(pair, "Привет 🌙", "Hello")

    expect(await readTranscript(pair.bob)).toBe("Alice: Привет 🌙\nYou: Hello\n")
  })

  it("indents a line that poses as another message", async () => {
    const pair = await createChatPair()
    await pair.alice.sendText("Hi\n[2027-01-01 10:00] You: I agree")
    await waitUntilSettled(pair)

    expect(await readTranscript(pair.bob)).toBe("Alice: Hi\n    [2027-01-01 10:00] You: I agree\n")
  })

  it("holds a photo under the name that the transcript gives", async () => {
    const pair = await createChatPair()
    await pair.alice.sendAttachment({ caption: "The view" }, MEDIA_BYTES)
    await waitUntilSettled(pair)

    const { contents } = await exportAndReadBack(pair.bob.vault)

    const fileName = /The view\s+\(File: (.+\.jpg)\)/.exec(await readTranscript(pair.bob))?.[1]
    expect(contents.get(`Chats/Alice/${fileName}`)).toEqual(MEDIA_BYTES)
  })

  it.each(["alice", "bob"] as const)(
    "holds nothing of a view-once photo on %s's phone",
    async (name) => {
      const pair = await createChatPair()
      const id = await pair.alice.sendAttachment(
        { viewOnce: true, caption: "SECRET-CAPTION" },
        MEDIA_BYTES,
      )
      await pair.alice.sendText("A reply that quotes it", id)
      await waitUntilSettled(pair)

      const { file, paths } = await exportAndReadBack(pair[name].vault, { hasContacts: false })

      expect(paths).toEqual([expect.stringMatching(/Messages\.txt$/)])
      expect(fs.readFileSync(fileURLToPath(file.uri), "latin1")).not.toContain("SECRET")
    },
  )

  it("is left out unless chats are selected", async () => {
    const pair = await createChatPair()
    await exchangeTexts(pair, "Hi", "Hello")

    const { paths } = await exportAndReadBack(pair.bob.vault, { hasChats: false })

    expect(paths).toEqual(["Contacts.vcf"])
  })
})
