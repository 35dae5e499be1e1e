import { MAX_OPEN_INVITES } from "@alcove/protocol"

import { createInvite, listOpenInvites, revokeInvite } from "@/core/chat/invites/invites"
import { redeemInvite } from "@/core/chat/invites/redeemInvite"
import { DAY_MS } from "@/core/units"
import {
  createChatDevice,
  createOpenInvite,
  createUnpairedDevices,
  pairDevices,
  redeemOpenInvite,
} from "@test/support/chat/createChatPair"
import { readDatabaseText } from "@test/support/chat/readDatabaseText"
import { interceptEnvelopes } from "@test/support/chat/relayTraffic"
import { FakeClock } from "@test/support/FakeClock"
import { waitUntil } from "@test/support/waitUntil"

describe("createInvite", () => {
  it("lists open invites newest first", async () => {
    const { alice } = await createUnpairedDevices()

    const first = await createOpenInvite(alice)
    const second = await createOpenInvite(alice)

    expect(await listOpenInvites(alice.vault)).toEqual([second, first])
  })

  it("refuses an eleventh open invite", async () => {
    const { alice } = await createUnpairedDevices()
    for (let count = 0; count < MAX_OPEN_INVITES; count++) await createOpenInvite(alice)

    expect(await createInvite(alice.vault)).toEqual({ status: "limitReached" })
  })

  it("stores no invite while offline", async () => {
    const { alice } = await createUnpairedDevices()
    alice.services.network.setOnline(false)

    expect(await createInvite(alice.vault)).toEqual({ status: "offline" })
    expect(await listOpenInvites(alice.vault)).toEqual([])
  })

  it("stops listing an invite after 24 hours", async () => {
    const { alice } = await createUnpairedDevices()
    await createOpenInvite(alice)

    alice.services.clock.advanceTime(DAY_MS)

    expect(await listOpenInvites(alice.vault)).toEqual([])
  })

  it("stops listing a redeemed invite", async () => {
    const { alice, bob } = await createUnpairedDevices()

    await pairDevices(alice, bob)

    expect(await listOpenInvites(alice.vault)).toEqual([])
  })

  it("deletes an unused invite's secrets after 31 days", async () => {
    const { alice } = await createUnpairedDevices()
    const { code } = await createOpenInvite(alice)

    alice.services.clock.advanceTime(31 * DAY_MS)

    const { queries } = alice.vault.database
    await waitUntil(async () => expect(await readDatabaseText(queries)).not.toContain(code))
  })
})

describe("redeemInvite", () => {
  it.each([
    ["hello", "malformed"],
    ["7KQ4M-X9T2D", "invalid"],
  ])("answers %j with %s", async (text, status) => {
    const { bob } = await createUnpairedDevices()

    expect(await redeemInvite(bob.vault, text)).toEqual({ status })
  })

  it("reports a code older than 24 hours as expired", async () => {
    const clock = new FakeClock()
    const { alice, bob } = await createUnpairedDevices({ clock })
    const { code } = await createOpenInvite(alice)

    clock.advanceTime(DAY_MS)

    expect(await redeemInvite(bob.vault, code)).toEqual({ status: "expired" })
  })

  it("reports a code as used to its own redeemer", async () => {
    const { alice, bob } = await createUnpairedDevices()
    const { code } = await pairDevices(alice, bob)

    expect(await redeemInvite(bob.vault, code)).toEqual({ status: "used" })
  })

  it("reports a code as used to a third device", async () => {
    const { relay, alice, bob } = await createUnpairedDevices()
    const { code } = await pairDevices(alice, bob)
    const carol = await createChatDevice(relay)

    expect(await redeemInvite(carol.vault, code)).toEqual({ status: "used" })
  })

  it("recognizes the user's own code", async () => {
    const { alice } = await createUnpairedDevices()
    const { code } = await createOpenInvite(alice)

    expect(await redeemInvite(alice.vault, code)).toEqual({ status: "ownCode" })
  })

  it("reports an unreachable relay as offline", async () => {
    const { bob } = await createUnpairedDevices()
    bob.services.network.setOnline(false)

    expect(await redeemInvite(bob.vault, "7KQ4M-X9T2D")).toEqual({ status: "offline" })
  })

  it("reports a captive portal's page as offline", async () => {
    const { bob } = await createUnpairedDevices()
    jest.spyOn(bob.services.network, "fetch").mockResolvedValue(new Response("<h1>Sign in</h1>"))

    expect(await redeemInvite(bob.vault, "7KQ4M-X9T2D")).toEqual({ status: "offline" })
  })

  it("reports too many attempts as rateLimited", async () => {
    const { bob } = await createUnpairedDevices({ limits: { maxRedemptionsPerHour: 1 } })
    await redeemInvite(bob.vault, "7KQ4M-X9T2D")

    expect(await redeemInvite(bob.vault, "7KQ4M-X9T2E")).toEqual({ status: "rateLimited" })
  })

  it("succeeds on a second attempt after a lost response", async () => {
    const { alice, bob } = await createUnpairedDevices()
    const { code } = await createOpenInvite(alice)
    jest.spyOn(bob.services.network, "fetch").mockImplementationOnce(async (url, init) => {
      await fetch(url, init)
      throw new TypeError("Network request failed")
    })

    expect(await redeemInvite(bob.vault, code)).toEqual({ status: "offline" })
    expect(await redeemInvite(bob.vault, code)).toMatchObject({ status: "paired" })
  })
})

describe("revokeInvite", () => {
  it("makes the code invalid", async () => {
    const { alice, bob } = await createUnpairedDevices()
    const { id, code } = await createOpenInvite(alice)

    expect(await revokeInvite(alice.vault, id)).toEqual({ status: "deleted" })
    expect(await redeemInvite(bob.vault, code)).toEqual({ status: "invalid" })
  })

  it("keeps listing the code while the relay is unreachable", async () => {
    const { alice } = await createUnpairedDevices()
    const invite = await createOpenInvite(alice)
    await alice.setOnline(false)

    expect(await revokeInvite(alice.vault, invite.id)).toEqual({ status: "offline" })
    expect(await listOpenInvites(alice.vault)).toEqual([invite])
  })

  it("reports a code that was redeemed first", async () => {
    const { relay, alice, bob } = await createUnpairedDevices()
    const invite = await createOpenInvite(alice)
    interceptEnvelopes(relay)
    await redeemOpenInvite(bob, invite)

    expect(await revokeInvite(alice.vault, invite.id)).toEqual({ status: "used" })
  })
})
