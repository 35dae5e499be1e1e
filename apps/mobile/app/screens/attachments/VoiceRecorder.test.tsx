import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { MINUTE_MS, SECOND_MS } from "@/core/units"
import { renderChatPair } from "@test/support/attachments/attachmentScreens"
import { deliverAttachment, deliverVoiceNote } from "@test/support/attachments/deliverAttachment"
import { findMessage } from "@test/support/chat/chatScreens"
import { pressButton } from "@test/support/interactions"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

async function recordByTap(durationMs = 3 * SECOND_MS) {
  const { bob } = await renderChatPair()
  await pressButton("Record voice note")
  await screen.findByRole("timer")
  await act(async () => bob.services.clock.advanceTime(durationMs))
  return bob
}

async function receiveVoiceNote(durationSec?: number) {
  const pair = await renderChatPair()
  await deliverVoiceNote(pair, durationSec)
  await screen.findByRole("button", { name: "Play voice note" })
  return pair.bob.services
}

describe("Recording a voice note", () => {
  it("shows the elapsed time", async () => {
    await recordByTap(7 * SECOND_MS)

    expect(screen.getByRole("timer")).toHaveAccessibleName("Recording, 0:07")
  })

  it("keeps the screen awake", async () => {
    const { services } = await recordByTap()

    expect(services.display.wakeLockCount).toBe(1)
  })

  it("needs only taps", async () => {
    await recordByTap()

    await pressButton("Send voice note")

    expect(await findMessage(/^You: Voice note/)).toBeOnTheScreen()
  })

  it("sends nothing after Discard", async () => {
    const bob = await recordByTap()

    await pressButton("Discard voice note")

    await screen.findByRole("button", { name: "Record voice note" })
    expect(await bob.listMessages()).toEqual([])
  })

  it("says why it stopped at 5 minutes", async () => {
    await recordByTap(5 * MINUTE_MS)

    expect(await screen.findByText("Time limit")).toBeOnTheScreen()
  })

  it("ends with no microphone or file when the vault locks", async () => {
    const bob = await recordByTap()

    await act(async () => bob.lockVault())

    expect(bob.services.audio.isMicrophoneActive).toBe(false)
    await waitUntil(() => expect(listTemporaryFiles(bob.services)).toEqual([]))
  })

  it("ends when the user confirms leaving the chat", async () => {
    const { services } = await recordByTap()

    await pressButton("Back")
    await pressButton("Discard")

    await waitUntil(() => expect(services.audio.isMicrophoneActive).toBe(false))
  })

  it("stops the microphone when another screen covers the chat", async () => {
    const { services } = await recordByTap()

    await pressButton("Contact details")

    await waitUntil(() => expect(services.audio.isMicrophoneActive).toBe(false))
  })

  it.each([
    ["Play voice note", deliverVoiceNote],
    ["Open photo", deliverAttachment],
  ])("stops and keeps its note on %s", async (buttonName, deliverMessage) => {
    const pair = await renderChatPair()
    await deliverMessage(pair)
    await pressButton("Record voice note")
    await screen.findByRole("timer")

    await pressButton(buttonName)

    await screen.findByText("Ready", { includeHiddenElements: true })
    expect(pair.bob.services.audio.isMicrophoneActive).toBe(false)
  })

  it("links to the settings when the microphone is refused", async () => {
    const { services } = (await renderChatPair()).bob
    services.system.deniedPermissions.add("microphone")

    await pressButton("Record voice note")
    await pressButton("Open settings")

    await waitFor(() => expect(services.linking.openedUrls).toEqual(["app-settings:"]))
  })

  it("explains a microphone that another app is using", async () => {
    const { services } = (await renderChatPair()).bob
    services.audio.isMicrophoneBusy = true

    await pressButton("Record voice note")

    expect(await screen.findByText(/^The microphone isn’t available/)).toBeOnTheScreen()
  })
})

describe("Playing a voice note", () => {
  it("shows the position", async () => {
    const { clock } = await receiveVoiceNote()
    await pressButton("Play voice note")
    await screen.findByRole("button", { name: "Pause voice note" })

    await act(async () => clock.advanceTime(5 * SECOND_MS))

    expect(screen.getByRole("slider")).toHaveAccessibilityValue({ text: "0:05 of 0:20" })
  })

  it("lets a screen reader seek", async () => {
    await receiveVoiceNote()

    fireEvent(screen.getByRole("slider"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    })

    await waitFor(() => expect(screen.getByRole("slider")).toHaveAccessibilityValue({ now: 2 }))
  })

  it("stops when a recording starts", async () => {
    const { audio } = await receiveVoiceNote()
    await pressButton("Play voice note")
    await screen.findByRole("button", { name: "Pause voice note" })

    await pressButton("Record voice note")

    await waitUntil(() => expect(audio.listOpenPlayers()).toEqual([]))
  })

  it("says when the file cannot be decoded", async () => {
    await receiveVoiceNote(0)

    await pressButton("Play voice note")

    expect(await screen.findByText("Can’t be played")).toBeOnTheScreen()
  })
})
