import { expect } from "@playwright/test"

import { DAY_MS } from "@/core/units"

import { captureState } from "./captureState"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import {
  chooseMessageAction,
  getComposer,
  getMessage,
  openChatPair,
  sendText,
  setOnline,
} from "../browser/support/chatFlows"

const LONG_TEXT =
  "The hut only takes cash, so let’s stop in the village first. The route is on example.org/ridge-trail"

async function shiftClock({ page }: BrowserDevice, offsetMs: number): Promise<void> {
  await page.evaluate((value) => {
    const { clock } = window.previewDevice!.services
    clock.getCurrentTimeMs = () => Date.now() + value
    clock.getElapsedRealtimeMs = clock.getCurrentTimeMs
  }, offsetMs)
}

/** Answers every Socket.IO handshake as the relay does after a restore on another phone. */
async function simulateMovedIdentity(device: BrowserDevice): Promise<void> {
  const data = { code: "deviceSuperseded", message: "", retryable: false }
  const handshake = { sid: "1", upgrades: [], pingInterval: 25_000, pingTimeout: 20_000 }
  await device.page.routeWebSocket(/socket\.io/, (socket) => {
    socket.send(`0${JSON.stringify(handshake)}`)
    socket.onMessage(() => socket.send(`44${JSON.stringify({ message: "", data })}`))
  })
  await device.page.reload()
  await device.unlockVault()
}

test("conversation", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await captureState(jonas, "chat/conversation-empty")
  await sendText(mira, "Made it to the top")
  await sendText(mira, LONG_TEXT)
  await chooseMessageAction(jonas, "Mira: Made it", "Reply")
  await getComposer(jonas).fill("Worth the early start? I set three alarms and slept through two")
  await captureState(jonas, "chat/composer-reply")
  await sendText(jonas, "Worth it?")
  await chooseMessageAction(jonas, "You: Worth it?", "Edit")
  await getComposer(jonas).fill("Worth the early start?")
  await captureState(jonas, "chat/composer-edit")
  await jonas.pressButton("Save edit")
  await chooseMessageAction(mira, "Jonas: Worth the", "Reply")
  await sendText(mira, "بالتأكيد، المنظر رائع")
  await sendText(mira, "🏔️😍")
  await chooseMessageAction(jonas, "Mira: Made it", "React with ❤️")
  await sendText(jonas, "Wrong chat")
  await chooseMessageAction(jonas, "You: Wrong chat", "Delete for everyone")
  await captureState(jonas, "chat/delete-confirmation")
  await jonas.pressButton("Delete")
  await sendText(jonas, "Opening it at home")
  await expect(getMessage(jonas, /Opening it at home.*Read/)).toBeVisible()
  await getComposer(mira).fill("See")
  await captureState(jonas, "chat/conversation")
  await jonas.longPress(getMessage(jonas, "You: Opening"))
  await captureState(jonas, "chat/menu-own")
  await jonas.pressButton("React with 👍")
  await jonas.page.getByRole("link").click()
  await captureState(jonas, "chat/link-confirmation")
})

test("unread and unsent messages", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await sendText(mira, "Are you up?")
  await expect(getMessage(mira, /Are you up.*Read/)).toBeVisible()
  await jonas.pressButton("Back")
  await sendText(mira, "The train leaves at eight")
  await sendText(mira, "Platform 4")
  await captureState(jonas, "chat/list-unread")
  await setOnline(jonas, false)
  await sendText(mira, "Bring gloves")
  await jonas.pressButton(/^Mira, /)
  await captureState(jonas, "chat/conversation-unread")

  await setOnline(mira, false)
  await sendText(mira, "No signal up here")
  await mira.pressButton("Back")
  await shiftClock(mira, 8 * DAY_MS)
  await mira.pressButton(/^Jonas, /)
  await sendText(mira, "Still no signal")
  await expect(mira.getButton("Not sent. Retry")).toBeVisible()
  await captureState(mira, "chat/conversation-states")
  await sendText(mira, `${LONG_TEXT} `.repeat(8).trim())
  await mira.longPress(getMessage(mira, "You: The hut").getByText(/^\d+:\d+$/))
  await captureState(mira, "chat/menu-tall")
})

test("contact details", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await jonas.pressButton("Contact details")
  await jonas.page.getByRole("switch", { name: "Mark verified" }).click()
  await captureState(jonas, "chat/details")
  await jonas.pressButton("Rename")
  await jonas.page.getByLabel("Name", { exact: true }).fill("Mira Aurelia von Hohenberg-Lindqvist")
  await jonas.pressButton("Save")
  await jonas.pressButton("Back")
  await getComposer(jonas).fill(LONG_TEXT.repeat(81))
  await captureState(jonas, "chat/composer-too-long")

  await mira.pressButton("Back")
  await mira.selectTab("Settings")
  await mira.pressButton("Reset chat keys")
  await captureState(mira, "chat/reset-keys")
  await mira.pressButton("Reset keys")
  await jonas.pressButton(/safety number with/)
  await jonas.pressButton("Report")
  await jonas.page.getByRole("radio", { name: "Spam or scam" }).click()
  await captureState(jonas, "chat/report")
  await jonas.pressButton("Report and remove")

  await mira.selectTab("Chats")
  await mira.pressButton(/^Jonas, /)
  await sendText(mira, "Hello?")
  await expect(mira.getText("This chat has ended").last()).toBeVisible()
  await captureState(mira, "chat/conversation-ended")
})

test("moved chats", async ({ openDevice }) => {
  const { mira } = await openChatPair(openDevice)
  await sendText(mira, "See you at eight")
  await simulateMovedIdentity(mira)
  await mira.selectTab("Chats")
  await expect(mira.getText("Your chats have moved")).toBeVisible()
  await captureState(mira, "chat/list-moved")
  await mira.pressButton(/^Jonas, /)
  await captureState(mira, "chat/conversation-moved")
})
