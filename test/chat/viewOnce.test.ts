import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { openViewOnce } from "@/core/chat/messages/viewOnce"
import { attachments } from "@/core/chat/tables"
import type { PreparedAttachment } from "@/core/chat/types"
import { type ChatDevice, createRandomBytes } from "@test/support/chat/ChatDevice"
import { createChatSnapshot } from "@test/support/chat/chatSnapshot"
import { createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { readDatabaseText } from "@test/support/chat/readDatabaseText"
import {
  injectEnvelopes,
  interceptEnvelopes,
  listSentEnvelopes,
} from "@test/support/chat/relayTraffic"
import { failDownloads } from "@test/support/chat/transferFaults"
import { waitUntil } from "@test/support/waitUntil"

const VIEW_ONCE = { viewOnce: true, caption: "private caption", thumbnail: createRandomBytes(100) }
const VIDEO = { type: "video", mime: "video/mp4" } as const
const UNAVAILABLE = { status: "unavailable" }

/** Bob holds an unopened view-once item from Alice. */
async function createDeliveredItem(overrides: Partial<PreparedAttachment> = {}) {
  const pair = await createChatPair()
  const bytes = createRandomBytes(2000)
  const id = await pair.alice.sendAttachment({ ...VIEW_ONCE, ...overrides }, bytes)
  await waitUntilSettled(pair)
  return { ...pair, pair, id, bytes, key: pair.bob.getKey(id) }
}

async function openItem(device: ChatDevice, id: string) {
  const result = await openViewOnce(device.vault, device.getKey(id))
  if (result.status !== "opened") throw new Error(`openViewOnce returned status=${result.status}`)
  return result.viewing
}

/** Matches the item's key, thumbnail or caption in the text of a database. */
async function createContentPattern({ vault }: ChatDevice) {
  const [row] = await vault.database.queries.select().from(attachments)
  const hexValues = [row!.fileKey!, VIEW_ONCE.thumbnail].map((bytes) =>
    Buffer.from(bytes).toString("hex"),
  )
  return new RegExp([...hexValues, VIEW_ONCE.caption].join("|"))
}

describe("a view-once item", () => {
  it("shows its photo with the caption when opened", async () => {
    const { bob, id, bytes } = await createDeliveredItem()

    expect(await openItem(bob, id)).toMatchObject({
      uri: `data:image/jpeg;base64,${Buffer.from(bytes).toString("base64")}`,
      caption: VIEW_ONCE.caption,
    })
  })

  it("exposes no content in a bubble or a quote", async () => {
    const { bob, id } = await createDeliveredItem()

    await bob.sendText("reply", id)

    const withheld = { body: null, attachment: { file: null, thumbnailUri: null } }
    expect(await bob.listMessages()).toMatchObject([withheld, { quote: withheld }])
  })

  it("opens for only one of two simultaneous taps", async () => {
    const { bob, key } = await createDeliveredItem(VIDEO)

    const results = await Promise.all([openViewOnce(bob.vault, key), openViewOnce(bob.vault, key)])

    expect(results.map(({ status }) => status).sort()).toEqual(["opened", "unavailable"])
    expect(bob.listFilePaths()).toHaveLength(1)
  })

  it("leaves no file, key, thumbnail or caption on either device", async () => {
    const { alice, bob, id } = await createDeliveredItem(VIDEO)
    const contentPattern = await createContentPattern(bob)

    await (await openItem(bob, id)).close()

    for (const device of [alice, bob]) {
      expect(device.listFilePaths()).toEqual([])
      expect(await readDatabaseText(device.vault.database.queries)).not.toMatch(contentPattern)
    }
  })

  it("cannot be opened by its sender", async () => {
    const { alice } = await createChatPair()
    await alice.setOnline(false)

    const id = await alice.sendAttachment(VIEW_ONCE)

    expect(await openViewOnce(alice.vault, alice.getKey(id))).toEqual(UNAVAILABLE)
  })

  it("is not used up by a failed download", async () => {
    const { alice, bob } = await createChatPair()
    const { waitForFailure, restoreNetwork } = failDownloads(bob)
    const id = await alice.sendAttachment(VIEW_ONCE)
    await waitForFailure()
    expect(await openViewOnce(bob.vault, bob.getKey(id))).toEqual(UNAVAILABLE)

    restoreNetwork()
    await bob.device.unlockVault()
    await bob.waitForMessage(id, { attachment: { state: "stored" } })

    expect(await openViewOnce(bob.vault, bob.getKey(id))).toMatchObject({ status: "opened" })
  })

  it("is not used up when there is no space to decrypt it", async () => {
    const { bob, id, key } = await createDeliveredItem(VIDEO)
    bob.services.fileSystem.availableBytes = 0

    expect(await openViewOnce(bob.vault, key)).toEqual({ status: "noSpace" })
    expect(await bob.getMessage(id)).toMatchObject({
      viewedAt: null,
      attachment: { state: "stored" },
    })
  })

  it.each([
    [true, true, expect.any(Number)],
    [true, false, null],
    [false, true, null],
  ])(
    "with read receipts %s for the sender and %s for the recipient has viewedAt=%p",
    async (isAliceOn, isBobOn, viewedAt) => {
      const { pair, alice, bob, id } = await createDeliveredItem()
      await alice.vault.settings.updateValue({ sendReadReceipts: isAliceOn })
      await bob.vault.settings.updateValue({ sendReadReceipts: isBobOn })

      await openItem(bob, id)
      await waitUntilSettled(pair)

      expect(await alice.getMessage(id)).toMatchObject({ viewedAt })
    },
  )
})

describe("a viewing", () => {
  it.each<[string, (device: ChatDevice) => unknown]>([
    ["killing the app", ({ device }) => device.relaunchAndUnlock()],
    ["locking, as a shake does", ({ device }) => device.unlockVault()],
    [
      "backgrounding without a lock",
      ({ services }) =>
        (["background", "active"] as const).forEach((state) =>
          services.appLifecycle.setState(state),
        ),
    ],
  ])("ends for good on %s", async (_name, interruptViewing) => {
    const { bob, id, key } = await createDeliveredItem(VIDEO)
    await bob.vault.settings.updateValue({ autoLockSec: 300 })
    const viewing = await openItem(bob, id)

    await interruptViewing(bob)

    expect(viewing.signal.aborted).toBe(true)
    expect(await openViewOnce(bob.vault, key)).toEqual(UNAVAILABLE)
    await waitUntil(() => expect(bob.listFilePaths()).toEqual([]))
  })

  it("is not repeated by a redelivered envelope", async () => {
    const { pair, relay, bob, id, key } = await createDeliveredItem()
    await openItem(bob, id)

    await injectEnvelopes(relay, listSentEnvelopes(relay))
    await waitUntilSettled(pair)

    expect(await openViewOnce(bob.vault, key)).toEqual(UNAVAILABLE)
    expect(await bob.listMessages()).toHaveLength(1)
  })

  it("is not repeated by a retransmission with a new blob", async () => {
    const pair = await createChatPair()
    const { relay, alice, bob } = pair
    await bob.setOnline(false)
    const id = await alice.sendAttachment(VIEW_ONCE)
    await alice.waitForMessage(id, { state: "sent" })
    const lostReceipts = interceptEnvelopes(relay)
    await bob.setOnline(true)
    await lostReceipts.waitForCount(1)
    await openItem(bob, id)
    await lostReceipts.releaseEnvelopes(2)

    await resetChatKeys(bob.vault)
    await waitUntilSettled(pair)

    expect(await openViewOnce(bob.vault, bob.getKey(id))).toEqual(UNAVAILABLE)
    expect(bob.listFilePaths()).toEqual([])
  })
})

describe("a backup snapshot", () => {
  it("holds nothing of an unopened item", async () => {
    const { relay, bob, key } = await createDeliveredItem()

    const { databaseText, restoreDevice } = await createChatSnapshot(relay, bob)

    expect(databaseText).not.toMatch(await createContentPattern(bob))
    expect(await openViewOnce((await restoreDevice()).vault, key)).toEqual(UNAVAILABLE)
  })

  it("holds nothing of an unsent item", async () => {
    const { relay, alice } = await createChatPair()
    await alice.setOnline(false)
    const id = await alice.sendAttachment(VIEW_ONCE)

    const { databaseText, restoreDevice } = await createChatSnapshot(relay, alice)
    const restoredAlice = await restoreDevice()

    expect(databaseText).not.toMatch(await createContentPattern(alice))
    expect(await restoredAlice.getMessage(id)).toMatchObject({ state: "failed" })
    await waitUntil(() => expect(restoredAlice.listFilePaths()).toEqual([]))
  })
})
