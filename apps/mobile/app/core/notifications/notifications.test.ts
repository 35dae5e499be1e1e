import { createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { readStoredContent } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"
import { waitUntil } from "@test/support/waitUntil"

import { getPollToken } from "../chat/identity/identity"
import { markChatRead } from "../chat/messages/unread"
import { HOUR_MS } from "../units"
import { enableNotifications, manageNotifications, showNotificationsOnWake } from "./notifications"
import { PollingPushGateway } from "./PollingPushGateway"

/** Bob has notifications on, through the real polling gateway. */
async function createPollingFixture() {
  const pair = await createChatPair()
  const { bob } = pair
  const setTaskScheduled = jest.fn(async () => undefined)
  const gateway = new PollingPushGateway(bob.services, setTaskScheduled)
  bob.vault.services.pushGateway = gateway
  showNotificationsOnWake(bob.vault.services)
  manageNotifications(bob.vault)
  await enableNotifications(bob.vault)
  await waitUntil(() => expect(setTaskScheduled).toHaveBeenLastCalledWith(true))
  return { ...pair, gateway, setTaskScheduled, notifications: bob.services.notifications }
}

async function queueMessageForBob({ alice, bob, relay }) {
  await bob.device.session.stop()
  await alice.sendText("Hello")
  await waitUntil(() =>
    expect(relay.listQueuedEnvelopes().map(({ kind }) => kind)).toContain("msg"),
  )
}

describe("PollingPushGateway", () => {
  it("notifies once for a waiting message, however often it polls", async () => {
    const fixture = await createPollingFixture()
    await queueMessageForBob(fixture)

    await fixture.gateway.pollRelay()
    await fixture.gateway.pollRelay()

    expect(fixture.notifications.shownCount).toBe(1)
  })

  it("does not notify for receipts or typing", async () => {
    const fixture = await createPollingFixture()
    const { alice, bob, relay } = fixture
    await bob.sendText("Hello")
    await waitUntilSettled(fixture)
    await bob.device.session.stop()
    alice.vault.chat.reportTyping(alice.contactId, true)
    await markChatRead(alice.vault, alice.contactId)
    await waitUntil(() => expect(relay.listQueuedEnvelopes()).not.toEqual([]))

    await fixture.gateway.pollRelay()

    expect(fixture.notifications.shownCount).toBe(0)
  })

  it("keeps no token outside the vault once the switch is off", async () => {
    const { bob, setTaskScheduled } = await createPollingFixture()

    await bob.vault.settings.updateValue({ notificationsEnabled: false })
    await waitUntil(() => expect(setTaskScheduled).toHaveBeenLastCalledWith(false))

    expect(readStoredContent(bob.services).includes(await getPollToken(bob.vault))).toBe(false)
  })

  it("cancels its background task after an emergency clear", async () => {
    const { bob, gateway, setTaskScheduled } = await createPollingFixture()
    await bob.device.session.wipeVault()

    await gateway.pollRelay()

    expect(setTaskScheduled).toHaveBeenLastCalledWith(false)
  })
})

describe("manageNotifications", () => {
  async function createOpenVaultFixture() {
    const fixture = await createVaultFixture()
    showNotificationsOnWake(fixture.services)
    manageNotifications(fixture.vault)
    return fixture
  }

  it("shows nothing while a vault is open", async () => {
    const { services } = await createOpenVaultFixture()

    await services.pushGateway.emitWake()

    expect(services.notifications.shownCount).toBe(0)
  })

  it("notifies when a suspended app's vault is overdue to lock", async () => {
    const { services, vault } = await createOpenVaultFixture()
    await vault.settings.updateValue({ autoLockSec: 300 })
    services.appLifecycle.setState("background")
    services.clock.advanceSuspendedTime(HOUR_MS)

    await services.pushGateway.emitWake()

    expect(services.notifications.shownCount).toBe(1)
  })
})
