import { screen } from "@testing-library/react-native"

import { redeemInvite } from "@/core/chat/invites/redeemInvite"
import { renderChatsTab, submitInviteCode } from "@test/support/chat/chatScreens"
import {
  createChatDevice,
  createOpenInvite,
  createUnpairedDevices,
  pairDevices,
  waitForRedemption,
} from "@test/support/chat/createChatPair"
import { pressButton } from "@test/support/interactions"

describe("an invite code", () => {
  it("opens a new chat on the phone that created it", async () => {
    const { alice, bob } = await createUnpairedDevices()
    await renderChatsTab(alice)
    await pressButton("Invite")
    await pressButton("Create code")
    const code = (await screen.findByText(/^\w{5}-\w{5}$/)).props.children

    await redeemInvite(bob.vault, code, "Bob")

    expect(await screen.findByText(/Only you and Bob can read/)).toBeOnTheScreen()
  })

  it("opens a new chat on the phone that enters it", async () => {
    const { alice, bob } = await createUnpairedDevices()
    const { code } = await createOpenInvite(alice)
    await renderChatsTab(bob)

    await submitInviteCode(code)

    expect(await screen.findByText(/Only you and Alice can read/)).toBeOnTheScreen()
  })

  it("gives both phones the same safety number", async () => {
    const { alice, bob } = await createUnpairedDevices()
    const invite = await createOpenInvite(alice)
    await renderChatsTab(bob)
    await submitInviteCode(invite.code)
    await waitForRedemption(alice, invite)

    await pressButton("Contact details")

    const digitGroups = (await screen.findAllByText(/^\d{5}$/)).map(({ props }) => props.children)
    expect(digitGroups).toHaveLength(12)
    expect(digitGroups).toEqual(await alice.getSafetyNumber())
  })

  it("is refused the second time", async () => {
    const { relay, alice, bob } = await createUnpairedDevices()
    const { code } = await pairDevices(alice, bob)
    await renderChatsTab(await createChatDevice(relay))

    await submitInviteCode(code)

    expect(await screen.findByText(/^Code already used/)).toBeOnTheScreen()
  })
})
