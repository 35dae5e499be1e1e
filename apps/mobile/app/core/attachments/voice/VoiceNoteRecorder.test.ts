import { createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

import { VoiceNoteRecorder } from "./VoiceNoteRecorder"
import { MINUTE_MS, SECOND_MS } from "../../units"

async function createRecorderFixture() {
  const pair = await createChatPair()
  const { vault, services, contactId } = pair.alice
  const recorder = new VoiceNoteRecorder(vault)
  const sendRecording = () => recorder.sendRecording(contactId, null)
  return { ...pair, vault, services, recorder, sendRecording }
}

async function recordFor(durationMs: number) {
  const fixture = await createRecorderFixture()
  await fixture.recorder.startRecording()
  fixture.services.clock.advanceTime(durationMs)
  return fixture
}

type Fixture = Awaited<ReturnType<typeof createRecorderFixture>>

const ENDINGS: [string, (fixture: Fixture) => unknown][] = [
  ["sending", ({ sendRecording }) => sendRecording()],
  ["discarding", ({ recorder }) => recorder.discardRecording()],
  ["locking", ({ alice }) => alice.lockVault()],
]

describe("VoiceNoteRecorder", () => {
  it("delivers a note with what its bubble shows", async () => {
    const fixture = await recordFor(3 * SECOND_MS)

    await fixture.sendRecording()
    await waitUntilSettled(fixture)

    expect(await fixture.bob.listMessages()).toMatchObject([
      { type: "voice", attachment: { durationSec: 3, waveform: expect.any(Array) } },
    ])
  })

  it.each(ENDINGS)("stops the microphone on %s", async (_name, endRecording) => {
    const fixture = await recordFor(3 * SECOND_MS)

    await endRecording(fixture)

    await waitUntil(() => expect(fixture.services.audio.isMicrophoneActive).toBe(false))
  })

  it.each(ENDINGS)("deletes the temporary file on %s", async (_name, endRecording) => {
    const fixture = await recordFor(3 * SECOND_MS)
    expect(listTemporaryFiles(fixture.services)).toHaveLength(1)

    await endRecording(fixture)

    await waitUntil(() => expect(listTemporaryFiles(fixture.services)).toEqual([]))
  })

  it("stops a microphone that opens just as the vault locks", async () => {
    const { alice, services, recorder } = await createRecorderFixture()
    const startRecording = services.audio.startRecording.bind(services.audio)
    jest
      .spyOn(services.audio, "startRecording")
      .mockImplementation(() => startRecording().finally(() => alice.lockVault()))

    await recorder.startRecording()

    await waitUntil(() => expect(services.audio.isMicrophoneActive).toBe(false))
  })

  it("stops a microphone that opens after the finger has lifted", async () => {
    const { services, recorder, sendRecording } = await createRecorderFixture()

    await Promise.all([recorder.startRecording(), sendRecording()])

    expect(services.audio.isMicrophoneActive).toBe(false)
  })

  it("stops at 5 minutes without sending", async () => {
    const { alice, recorder } = await recordFor(5 * MINUTE_MS + 80)

    await waitUntil(() =>
      expect(recorder.store.getState()).toMatchObject({
        status: "stopped",
        durationMs: 5 * MINUTE_MS,
      }),
    )
    expect(await alice.listMessages()).toEqual([])
  })

  it("keeps the note so far when the app is left without locking", async () => {
    const { vault, services, sendRecording } = await recordFor(3 * SECOND_MS)
    await vault.settings.updateValue({ autoLockSec: 60 })

    services.appLifecycle.setState("background")
    await waitUntil(() => expect(services.audio.isMicrophoneActive).toBe(false))
    services.appLifecycle.setState("active")

    expect(await sendRecording()).toMatchObject({ status: "queued" })
  })

  it("refuses an accidental touch", async () => {
    const { sendRecording } = await recordFor(300)

    expect(await sendRecording()).toEqual({ status: "tooShort" })
  })

  it("sends one note for two taps on Send", async () => {
    const { alice, sendRecording } = await recordFor(3 * SECOND_MS)

    await Promise.all([sendRecording(), sendRecording()])

    expect(await alice.listMessages()).toHaveLength(1)
  })

  it("keeps a note that there was no space to send", async () => {
    const { services, sendRecording } = await recordFor(3 * SECOND_MS)
    jest.spyOn(services.fileSystem, "getAvailableBytes").mockResolvedValueOnce(0)

    const results = [await sendRecording(), await sendRecording()]

    expect(results).toMatchObject([{ status: "noSpace" }, { status: "queued" }])
  })
})
