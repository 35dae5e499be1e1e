import { MAX_OPEN_INVITES } from "@alcove/protocol"
import { act, screen } from "@testing-library/react-native"

import { parseInviteCode } from "@/core/chat/invites/inviteCode"
import { redeemInvite } from "@/core/chat/invites/redeemInvite"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/units"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { renderChatsTab } from "@test/support/chat/chatScreens"
import { createOpenInvite, createUnpairedDevices } from "@test/support/chat/createChatPair"
import { pressButton } from "@test/support/interactions"

async function renderInviteScreen(inviter: ChatDevice) {
  await renderChatsTab(inviter)
  await pressButton("Invite")
}

async function renderOpenCode() {
  const pair = await createUnpairedDevices()
  const { code } = await createOpenInvite(pair.alice)
  await renderInviteScreen(pair.alice)
  await pressButton(code)
  return { ...pair, code }
}

describe("the Invite screen", () => {
  it("does not contact the relay before a code is requested", async () => {
    const { relay, alice } = await createUnpairedDevices()

    await renderInviteScreen(alice)
    await screen.findByRole("button", { name: "Create code" })

    expect(relay.traffic).toEqual({ requests: [], events: [] })
  })

  it("explains that a code needs a connection", async () => {
    const { alice } = await createUnpairedDevices()
    alice.services.network.setOnline(false)
    await renderInviteScreen(alice)

    await pressButton("Create code")

    expect(await screen.findByText("You’re offline")).toBeOnTheScreen()
  })

  it("offers no further code at the limit", async () => {
    const { alice } = await createUnpairedDevices()
    for (let index = 0; index < MAX_OPEN_INVITES; index++) await createOpenInvite(alice)

    await renderInviteScreen(alice)

    expect(await screen.findByText("You have 10 open codes")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Create code" })).toBeNull()
  })
})

describe("an open code", () => {
  it("is copied to the clipboard", async () => {
    const { alice, code } = await renderOpenCode()

    await pressButton("Copy")

    expect(alice.services.clipboard.text).toBe(code)
  })

  it("is shared as a text that Enter code understands", async () => {
    const { alice, code } = await renderOpenCode()

    await pressButton("Share")

    expect(alice.services.sharing.sharedTexts.map(parseInviteCode)).toEqual([code])
  })

  it("is shared without locking the vault", async () => {
    const { code } = await renderOpenCode()

    await pressButton("Share")

    expect(await screen.findByText(code)).toBeOnTheScreen()
  })

  it("stops working once it is revoked", async () => {
    const { bob, code } = await renderOpenCode()

    await pressButton("Revoke this code")
    await pressButton("Revoke")
    await screen.findByText("Code revoked")

    expect(await redeemInvite(bob.vault, code)).toEqual({ status: "invalid" })
  })

  it.each([
    [15 * HOUR_MS, "9 hours"],
    [DAY_MS - 40 * MINUTE_MS, "40 minutes"],
  ])("shows after %i ms that %s remain", async (elapsedMs, expected) => {
    const { alice } = await renderOpenCode()

    act(() => alice.services.clock.advanceTime(elapsedMs))

    expect(screen.getByText(`Works once · expires in ${expected}`)).toBeOnTheScreen()
  })

  it("leaves the screen when it expires", async () => {
    const { alice, code } = await renderOpenCode()

    act(() => alice.services.clock.advanceTime(DAY_MS))

    expect(screen.queryByText(code)).toBeNull()
  })
})
