import { ne } from "drizzle-orm"
import assert from "node:assert"

import { listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { createInvite } from "@/core/chat/invites/invites"
import { redeemInvite } from "@/core/chat/invites/redeemInvite"
import { outbox } from "@/core/chat/tables"
import type { Invite } from "@/core/chat/types"

import { startTestRelay, type TestRelay, type TestRelayOptions } from "../startTestRelay"
import { createVaultFixture } from "../TestDevice"
import { waitUntil } from "../waitUntil"
import { ChatDevice } from "./ChatDevice"

export interface ChatPair {
  relay: TestRelay
  /** The inviter. */
  alice: ChatDevice
  bob: ChatDevice
}

/** Creates an unlocked phone that has not contacted `relay` yet. */
export async function createChatDevice(relay: { url: string }): Promise<ChatDevice> {
  return new ChatDevice((await createVaultFixture({ relayUrl: relay.url })).device)
}

export async function createUnpairedDevices(options?: TestRelayOptions): Promise<ChatPair> {
  const relay = await startTestRelay(options)
  return { relay, alice: await createChatDevice(relay), bob: await createChatDevice(relay) }
}

/** Creates two paired, connected phones with an empty chat. */
export async function createChatPair(options?: TestRelayOptions): Promise<ChatPair> {
  const pair = await createUnpairedDevices(options)
  await pairDevices(pair.alice, pair.bob)
  await waitUntilSettled(pair)
  return pair
}

/** Pairs two phones as "Alice" and "Bob", and points each one's `contactId` at the other. */
export async function pairDevices(inviter: ChatDevice, redeemer: ChatDevice): Promise<Invite> {
  const invite = await createOpenInvite(inviter)
  await redeemOpenInvite(redeemer, invite)
  await waitForRedemption(inviter, invite)
  return invite
}

export async function createOpenInvite(inviter: ChatDevice, name = "Alice"): Promise<Invite> {
  const result = await createInvite(inviter.vault, name)
  if (result.status !== "created") throw new Error(`createInvite returned status=${result.status}`)
  return result.invite
}

export async function redeemOpenInvite(
  redeemer: ChatDevice,
  invite: Invite,
  name = "Bob",
): Promise<void> {
  const result = await redeemInvite(redeemer.vault, invite.code, name)
  if (result.status !== "paired") throw new Error(`redeemInvite returned status=${result.status}`)
  redeemer.contactId = result.contactId
}

export async function waitForRedemption(inviter: ChatDevice, invite: Invite): Promise<void> {
  inviter.contactId = await waitUntil(async () => {
    const summaries = await listChatSummaries(inviter.vault)
    const summary = summaries.find(({ contact }) => contact.inviteId === invite.id)
    if (!summary) throw new Error("The inviter has no contact with this inviteId")
    return summary.contact.id
  })
}

/** Waits until neither phone has anything unconfirmed and the relay holds no envelope. */
export function waitUntilSettled(pair: ChatPair): Promise<void> {
  return waitUntil(() => assertSettled(pair))
}

export async function assertSettled({ relay, alice, bob }: ChatPair): Promise<void> {
  for (const { vault } of [alice, bob]) {
    const unconfirmedRows = await vault.database.queries
      .select({ type: outbox.type, state: outbox.state })
      .from(outbox)
      .where(ne(outbox.state, "failed"))
    assert.equal(unconfirmedRows.length, 0, JSON.stringify(unconfirmedRows))
  }
  assert.deepEqual(
    relay.listQueuedEnvelopes().map(({ kind }) => kind),
    [],
  )
}

/** Sends one text in each direction, one after the other, and waits for both receipts. */
export async function exchangeTexts(
  pair: ChatPair,
  aliceText: string,
  bobText: string,
): Promise<void> {
  await pair.bob.waitForMessage(await pair.alice.sendText(aliceText))
  await pair.bob.sendText(bobText)
  await waitUntilSettled(pair)
}
