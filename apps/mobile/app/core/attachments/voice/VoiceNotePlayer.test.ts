import { deliverVoiceNote } from "@test/support/attachments/deliverAttachment"
import { createChatPair } from "@test/support/chat/createChatPair"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

import { VoiceNotePlayer } from "./VoiceNotePlayer"
import { deleteForEveryone } from "../../chat/messages/changeMessage"
import { SECOND_MS } from "../../units"

const DURATION_SEC = 20

async function createPlayerFixture() {
  const pair = await createChatPair()
  const { vault, services } = pair.bob
  await vault.settings.updateValue({ autoLockSec: 60 })
  const message = await deliverVoiceNote(pair, DURATION_SEC)
  return { ...pair, services, message, player: new VoiceNotePlayer(vault) }
}

type Fixture = Awaited<ReturnType<typeof createPlayerFixture>>

describe("VoiceNotePlayer", () => {
  it("resumes where it was paused", async () => {
    const { services, message, player } = await createPlayerFixture()
    await player.playNote(message)
    services.clock.advanceTime(4 * SECOND_MS)
    await player.pausePlayback()
    services.clock.advanceTime(4 * SECOND_MS)

    await player.playNote(message)

    expect(player.store.getState()).toMatchObject({ state: "playing", positionSec: 4 })
  })

  it("seeks in an unplayed note without starting it", async () => {
    const { message, player } = await createPlayerFixture()

    await player.seekNote(message, 0.75)

    expect(player.store.getState()).toMatchObject({ state: "paused", positionSec: 15 })
  })

  it("plays only the last of two notes that are started together", async () => {
    const fixture = await createPlayerFixture()
    const { services, message, player } = fixture
    const otherMessage = await deliverVoiceNote(fixture)

    await Promise.all([player.playNote(message), player.playNote(otherMessage)])

    expect(services.audio.listOpenPlayers()).toHaveLength(1)
    expect(player.store.getState().sequence).toBe(otherMessage.sequence)
  })

  it.each<[string, (fixture: Fixture) => unknown]>([
    ["the note ends", ({ services }) => services.clock.advanceTime(DURATION_SEC * SECOND_MS)],
    ["it is stopped", ({ player }) => player.stopPlayback()],
    ["the vault locks", ({ bob }) => bob.lockVault()],
    ["the app is left", ({ services }) => services.appLifecycle.setState("background")],
    [
      "the sender deletes the note",
      ({ alice, message }) => deleteForEveryone(alice.vault, alice.getKey(message.id)),
    ],
  ])("keeps no player or plaintext after %s", async (_name, endPlayback) => {
    const fixture = await createPlayerFixture()
    await fixture.player.playNote(fixture.message)

    await endPlayback(fixture)

    await waitUntil(() => expect(fixture.services.audio.listOpenPlayers()).toEqual([]))
    await waitUntil(() => expect(listTemporaryFiles(fixture.services)).toEqual([]))
  })
})
