import { screen } from "@testing-library/react-native"

import { setDecoyPin } from "@/core/auth/pinSettings"
import { getPollToken } from "@/core/chat/identity/identity"
import { DECOY_PIN } from "@dev/testPins"
import { createChatPair } from "@test/support/chat/createChatPair"
import { pressButton, pressControl } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { waitUntil } from "@test/support/waitUntil"

const OFFER_TITLE = "Know when someone writes?"
const EXPOSED_SETUPS = [
  ["a disguise", (vault) => vault.deviceSettings.updateValue({ disguise: "notes" })],
  ["a decoy", (vault) => setDecoyPin(vault, DECOY_PIN)],
]

async function openTab(name, prepareVault = () => undefined) {
  const { alice } = await createChatPair()
  await prepareVault(alice.vault)
  await renderSession(alice.device)
  await pressControl("tab", name)
  return alice
}

describe("the notification offer", () => {
  it("registers no token until it is accepted", async () => {
    const { services } = await openTab("Chats")

    await screen.findByText(OFFER_TITLE)

    expect(services.pushGateway.tokensByVaultId.size).toBe(0)
  })

  it("registers the poll token when it is accepted", async () => {
    const { services, vault } = await openTab("Chats")
    const expectedTokens = [await getPollToken(vault)]

    await pressButton("Turn on")

    await waitUntil(() =>
      expect([...services.pushGateway.tokensByVaultId.values()]).toEqual(expectedTokens),
    )
  })

  it.each(EXPOSED_SETUPS)("is withdrawn by %s", async (_name, prepareVault) => {
    const { vault } = await openTab("Chats")
    await screen.findByText(OFFER_TITLE)

    await prepareVault(vault)

    await waitUntil(() => expect(screen.queryAllByText(OFFER_TITLE).length).toBe(0))
  })
})

describe("the notification switch", () => {
  it.each(EXPOSED_SETUPS)("warns before turning on beside %s", async (_name, prepareVault) => {
    await openTab("Settings", prepareVault)

    await pressControl("switch", /^Notifications/)

    expect(await screen.findByText("Notifications can give you away")).toBeOnTheScreen()
  })

  it("explains a denied permission", async () => {
    const { services } = await openTab("Settings")
    services.system.deniedPermissions.add("notifications")

    await pressControl("switch", /^Notifications/)

    expect(await screen.findByText("Notifications are blocked")).toBeOnTheScreen()
  })
})
