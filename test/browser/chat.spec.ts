import { expect, type Locator } from "@playwright/test"

import { type BrowserDevice, test } from "./support/BrowserDevice"
import {
  chooseMessageAction,
  getComposer,
  getMessage,
  openChatPair,
  sendText,
} from "./support/chatFlows"

/** More than one screen of history. */
const SCROLLING_CHAT_LENGTH = 25
/** More than one page of history. */
const LONG_CHAT_LENGTH = 60

/** Sends `Note 1` to `Note COUNT`. */
async function sendNumberedTexts(device: BrowserDevice, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) {
    await getComposer(device).fill(`Note ${number}`)
    await device.getButton("Send").dispatchEvent("click")
  }
  await getMessage(device, new RegExp(`Note ${count}, .*(Delivered|Read)`)).waitFor()
}

async function scrollUpTo({ page }: BrowserDevice, target: Locator): Promise<void> {
  await page.mouse.move(195, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -600)
    await expect(target).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [100] })
}

async function swipeRight({ page }: BrowserDevice, target: Locator): Promise<void> {
  await target.hover()
  const { x, y, width, height } = (await target.boundingBox())!
  await page.mouse.down()
  await page.mouse.move(x + width / 2 + 140, y + height / 2, { steps: 10 })
  await page.mouse.up()
}

test("two paired phones hold a conversation", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)

  await sendText(mira, "Made it to the top")
  await sendText(jonas, "Worth the early start?")
  await chooseMessageAction(mira, "Jonas: Worth the early start?", "React with 👍")

  await expect(getMessage(jonas, "Mira: Made it to the top")).toBeInViewport()
  await expect(getMessage(mira, /You: Made it to the top, .*, Read/)).toBeInViewport()
  await expect(jonas.getButton("Mira reacted 👍")).toBeInViewport()
})

test("a swipe starts a reply", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await sendText(mira, "Made it to the top")

  await swipeRight(jonas, getMessage(jonas, "Mira: Made it to the top"))

  await expect(jonas.getText("Replying to Mira")).toBeVisible()
  await expect(getComposer(jonas)).toBeFocused()
})

test("Jump to latest skips a backlog of unread messages", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await jonas.pressButton("Back")
  await sendNumberedTexts(mira, LONG_CHAT_LENGTH)
  await jonas.pressButton(/^Mira, /)
  await expect(jonas.getText(`${LONG_CHAT_LENGTH} unread messages`)).toBeInViewport()

  await jonas.pressButton(`Jump to latest, ${LONG_CHAT_LENGTH} unread`)

  await expect(getMessage(jonas, `Note ${LONG_CHAT_LENGTH},`)).toBeInViewport()
  await expect(getMessage(mira, `Note ${LONG_CHAT_LENGTH},`)).toHaveAccessibleName(/Read$/)
})

test("a new message leaves a reader of older ones in position", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await sendNumberedTexts(mira, SCROLLING_CHAT_LENGTH)
  await scrollUpTo(jonas, getMessage(jonas, "Note 1,"))

  await sendText(mira, "Still there?")

  await expect(jonas.getButton("Jump to latest, 1 unread")).toBeVisible()
  await expect(getMessage(jonas, "Note 1,")).toBeInViewport()
})

for (const messageCount of [SCROLLING_CHAT_LENGTH, LONG_CHAT_LENGTH]) {
  test(`a quote leads back over ${messageCount} messages`, async ({ openDevice }) => {
    const { mira } = await openChatPair(openDevice)
    await sendNumberedTexts(mira, messageCount)
    await scrollUpTo(mira, getMessage(mira, "You: Note 1,"))
    await chooseMessageAction(mira, "You: Note 1,", "Reply")
    await sendText(mira, "As I said")
    await mira.pressButton("Back")
    await mira.pressButton(/^Jonas, /)

    await getMessage(mira, "You: As I said").getByRole("button").click()

    await expect(getMessage(mira, "You: Note 1,")).toBeInViewport()
  })
}
