import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { openViewOnce } from "@/core/chat/messages/viewOnce"
import type { PreparedAttachment } from "@/core/chat/types"
import {
  isImageRendered,
  pickGalleryFiles,
  renderChatPair,
} from "@test/support/attachments/attachmentScreens"
import { deliverAttachment } from "@test/support/attachments/deliverAttachment"
import { PHOTO_FILE } from "@test/support/attachments/draftFixtures"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { openMessageMenu, renderConversation, findMessage } from "@test/support/chat/chatScreens"
import { waitUntilSettled } from "@test/support/chat/createChatPair"
import {
  navigateToRoute,
  pressButton,
  pressControl,
  unlockWithPin,
} from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

const CAPTION = "Just for you"
const TAP_TO_VIEW = /Tap to view/
const PHOTO = { type: "photo", mime: "image/jpeg" } as const
const VIDEO = { type: "video", mime: "video/mp4" } as const

async function receiveItem(overrides: Partial<PreparedAttachment> = PHOTO) {
  const pair = await renderChatPair()
  await deliverAttachment(
    pair,
    { viewOnce: true, caption: CAPTION, ...overrides },
    PHOTO_FILE.bytes,
  )
  await screen.findByRole("button", { name: TAP_TO_VIEW })
  return pair
}

async function openItem(overrides?: Partial<PreparedAttachment>) {
  const pair = await receiveItem(overrides)
  await pressButton(TAP_TO_VIEW)
  await screen.findByText(CAPTION)
  return pair
}

/** Sends a photo through Bob's screens, and returns Alice's message. */
async function sendItem() {
  const pair = await renderChatPair()
  await pickGalleryFiles(pair.bob, PHOTO_FILE)
  await pressControl("switch", "View once")
  await pressButton("Send")
  await findMessage(/^You: .*Delivered/)
  const [message] = await pair.alice.listMessages()
  return { ...pair, message: message! }
}

async function relaunchIntoConversation({ device, contactId }: ChatDevice) {
  await launchApp(device)
  await unlockWithPin()
  await navigateToRoute("Conversation", { contactId })
}

function queryCaption() {
  return screen.queryByText(CAPTION, { includeHiddenElements: true })
}

describe("A received view-once item", () => {
  it("shows neither its picture nor its caption in the chat", async () => {
    await receiveItem({ thumbnail: PHOTO_FILE.bytes })

    expect(isImageRendered(PHOTO_FILE.bytes)).toBe(false)
    expect(queryCaption()).toBeNull()
  })

  it("shows its photo when tapped", async () => {
    await openItem()

    expect(isImageRendered(PHOTO_FILE.bytes)).toBe(true)
  })

  it("plays its video when tapped", async () => {
    await openItem(VIDEO)

    await waitFor(() => expect(screen.getByTestId("video-surface")).toHaveProp("isPlaying", true))
  })

  it("offers only Close while it is open", async () => {
    await openItem()

    expect(screen.getByRole("button")).toHaveAccessibleName("Close")
  })

  it("offers no Save or Copy in its menu", async () => {
    await receiveItem()

    await openMessageMenu(/^Alice:/)

    await screen.findByRole("button", { name: "Reply" })
    expect(screen.queryByRole("button", { name: /Save|Copy/ })).toBeNull()
  })

  it('reads "Opened" after it is closed, with no way to reopen it', async () => {
    await openItem()

    await pressButton("Close")

    await screen.findByText("Opened")
    expect(screen.queryByRole("button", { name: /view once/ })).toBeNull()
  })

  it.each([PHOTO, VIDEO])("leaves no file of a closed $type on either phone", async (item) => {
    const { alice, bob } = await openItem(item)

    await pressButton("Close")

    await waitUntil(() => expect([...alice.listFilePaths(), ...bob.listFilePaths()]).toEqual([]))
  })

  it("clears the image caches when it is closed", async () => {
    const { display } = (await openItem()).bob.services
    const previousCount = display.cacheClearCount

    await pressButton("Close")

    expect(display.cacheClearCount).toBe(previousCount + 1)
  })

  it("stays unopened when screen capture cannot be blocked", async () => {
    const { bob } = await receiveItem()
    jest
      .spyOn(bob.services.display, "setCaptureBlocked")
      .mockRejectedValueOnce(new Error("No window"))

    await pressButton(TAP_TO_VIEW)

    await screen.findByText(/^Screenshots couldn’t be blocked/)
    expect(await bob.listMessages()).toMatchObject([{ viewedAt: null }])
  })

  it("stays unopened when there is no space to play it", async () => {
    const { bob } = await receiveItem(VIDEO)
    bob.services.fileSystem.availableBytes = 0

    await pressButton(TAP_TO_VIEW)

    await screen.findByText(/^Not enough space to play this/)
    expect(await bob.listMessages()).toMatchObject([{ viewedAt: null }])
  })

  it("stays unopened when it is tapped while another is opening", async () => {
    const pair = await receiveItem()
    await deliverAttachment(pair, { viewOnce: true, caption: CAPTION })
    await waitFor(() => expect(screen.getAllByText("Tap to view")).toHaveLength(2))

    await act(async () =>
      screen.getAllByText("Tap to view").forEach((item) => fireEvent.press(item)),
    )

    await screen.findByText(CAPTION)
    expect(
      (await pair.bob.listMessages()).filter(({ viewedAt }) => viewedAt === null),
    ).toHaveLength(1)
  })
})

describe("An interrupted viewing", () => {
  const INTERRUPTIONS: [string, (device: ChatDevice) => void][] = [
    ["a shake", ({ services }) => services.accelerometer.playFirmShake()],
    ["backgrounding", ({ services }) => services.appLifecycle.setState("background")],
  ]

  /** The auto-lock delay leaves the vault open in the background, so locking cannot be the cause. */
  async function interruptViewing(interrupt: (device: ChatDevice) => void) {
    const { bob } = await openItem(VIDEO)
    await bob.vault.settings.updateValue({ autoLockSec: 300 })
    await act(async () => interrupt(bob))
    await act(async () => bob.services.appLifecycle.setState("active"))
    return bob
  }

  it.each(INTERRUPTIONS)("is off the screen after %s", async (_name, interrupt) => {
    await interruptViewing(interrupt)

    expect(screen.queryByTestId("video-surface", { includeHiddenElements: true })).toBeNull()
    expect(queryCaption()).toBeNull()
  })

  it.each(INTERRUPTIONS)("leaves no plaintext after %s", async (_name, interrupt) => {
    const { services } = await interruptViewing(interrupt)

    await waitUntil(() => expect(listTemporaryFiles(services)).toEqual([]))
  })

  it.each(INTERRUPTIONS)("is not repeated after %s", async (_name, interrupt) => {
    const bob = await interruptViewing(interrupt)

    await bob.device.unlockVault()
    await renderConversation(bob)

    expect(await screen.findByText("Opened")).toBeOnTheScreen()
  })

  it("is not repeated after the app is killed", async () => {
    const { bob } = await openItem()

    await relaunchIntoConversation(bob)

    expect(await screen.findByText("Opened")).toBeOnTheScreen()
  })
})

describe("A sent view-once item", () => {
  it("cannot be opened by its sender", async () => {
    await sendItem()

    expect(screen.queryByRole("button", { name: /view once|photo/i })).toBeNull()
    expect(isImageRendered(PHOTO_FILE.bytes)).toBe(false)
  })

  it('reads "Opened" once the recipient has viewed it', async () => {
    const { alice, message } = await sendItem()

    await openViewOnce(alice.vault, message)

    expect(await screen.findByText("Opened")).toBeOnTheScreen()
  })

  it.each(["alice", "bob"] as const)(
    'never reads "Opened" while %s has read receipts off',
    async (name) => {
      const { message, ...pair } = await sendItem()
      await pair[name].vault.settings.updateValue({ sendReadReceipts: false })

      await openViewOnce(pair.alice.vault, message)
      await pair.alice.sendText("Lovely")
      await waitUntilSettled(pair)

      await findMessage(/^Alice: Lovely/)
      expect(screen.queryByText("Opened")).toBeNull()
    },
  )
})
