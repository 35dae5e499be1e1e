import { listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { redeemInvite } from "@/core/chat/invites/redeemInvite"
import { openViewOnce } from "@/core/chat/messages/viewOnce"
import { MINUTE_MS } from "@/core/units"
import { type ChatDevice, createRandomBytes } from "@test/support/chat/ChatDevice"
import {
  assertSettled,
  type ChatPair,
  createChatPair,
  createOpenInvite,
  createUnpairedDevices,
  exchangeTexts,
  waitForRedemption,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { FAULT_KINDS, forEachFault } from "@test/support/forEachFault"
import { waitUntil } from "@test/support/waitUntil"

const PHOTO_BYTES = createRandomBytes(2000)

jest.setTimeout(5 * MINUTE_MS)

function waitForFaultOrCompletion(pair: ChatPair, { device }: ChatDevice) {
  return waitUntil(() => device.faults.hasFired || assertSettled(pair).then(() => true))
}

async function listAttachmentContents(device: ChatDevice) {
  return Promise.all((await device.listMessages()).map(({ id }) => device.readAttachment(id)))
}

describe("when the app is killed at any write", () => {
  it("receives a photo exactly once", () =>
    forEachFault("kill", async () => {
      const pair = await createChatPair()
      const { alice, bob } = pair
      return {
        device: bob.device,
        async runOperation() {
          await alice.sendAttachment({}, PHOTO_BYTES)
          await waitForFaultOrCompletion(pair, bob)
        },
        async verifyState() {
          await bob.device.relaunchAndUnlock()
          await waitUntilSettled(pair)
          expect(await listAttachmentContents(bob)).toEqual([Buffer.from(PHOTO_BYTES)])
          await waitUntil(() => expect(bob.listFilePaths()).toHaveLength(1))
        },
      }
    }))

  it("delivers a text exactly if its sender stored it", () =>
    forEachFault("kill", async () => {
      const pair = await createChatPair()
      const { alice, bob } = pair
      return {
        device: alice.device,
        async runOperation() {
          await alice.sendText("interrupted")
          await waitForFaultOrCompletion(pair, alice)
        },
        async verifyState() {
          await alice.device.relaunchAndUnlock()
          await exchangeTexts(pair, "one", "two")
          expect(await bob.listTexts()).toEqual(await alice.listTexts())
        },
      }
    }))

  it("pairs when the code is entered again", () =>
    forEachFault("kill", async () => {
      const pair = await createUnpairedDevices()
      const { alice, bob } = pair
      const invite = await createOpenInvite(alice)
      return {
        device: bob.device,
        runOperation: () => redeemInvite(bob.vault, invite.code),
        async verifyState() {
          await redeemInvite(await bob.device.relaunchAndUnlock(), invite.code)
          await waitForRedemption(alice, invite)
          await waitUntilSettled(pair)
          expect(await listChatSummaries(bob.vault)).toHaveLength(1)
        },
      }
    }))
})

it.each(FAULT_KINDS)("opens a view-once video at most once after a %s fault at any write", (kind) =>
  forEachFault(kind, async () => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    const id = await alice.sendAttachment({ type: "video", mime: "video/mp4", viewOnce: true })
    await waitUntilSettled(pair)
    await bob.setOnline(false)
    const statuses: string[] = []
    const openItem = async () =>
      statuses.push((await openViewOnce(bob.vault, bob.getKey(id))).status)
    return {
      device: bob.device,
      runOperation: openItem,
      async verifyState() {
        await bob.device.relaunchAndUnlock()
        await openItem()
        await bob.device.unlockVault()
        expect(statuses.filter((status) => status === "opened").length).toBeLessThanOrEqual(1)
        await waitUntil(() => expect(bob.listFilePaths()).toEqual([]))
      },
    }
  }),
)
