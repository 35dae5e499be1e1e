import { addBreadcrumb, captureException, flush, getClient } from "@sentry/react-native"

import { createNativeCrashReporter } from "./crashReporter"

const PRIVATE_ERROR = new TypeError(
  "Cannot open /DCIM/holiday.jpg\n    at read (/DCIM/holiday.jpg:1:1)",
)

/** Uses the real SDK, and records each envelope in place of sending it. */
function createReporterFixture() {
  const reporter = createNativeCrashReporter({ dsn: "http://key@127.0.0.1/1", release: "1.0.0" })
  reporter.setEnabled(true)
  const sendEnvelope = jest.spyOn(getClient().getTransport(), "send").mockResolvedValue({})

  async function listEnvelopes() {
    await flush()
    return sendEnvelope.mock.calls.map(([envelope]) => envelope)
  }
  return { reporter, listEnvelopes }
}

describe("createNativeCrashReporter", () => {
  it("sends the error's type and frames, and no other detail", async () => {
    const { reporter, listEnvelopes } = createReporterFixture()
    addBreadcrumb({ message: "Opened an album" })

    reporter.reportError(PRIVATE_ERROR)

    const [[, [[, event]]]] = await listEnvelopes()
    expect(event).toEqual({
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      release: "1.0.0",
      platform: "javascript",
      sdk: expect.any(Object),
      exception: { values: [{ type: "TypeError", stacktrace: { frames: expect.any(Array) } }] },
    })
  })

  it("omits a file name that the error's message holds", async () => {
    const { reporter, listEnvelopes } = createReporterFixture()

    reporter.reportError(PRIVATE_ERROR)

    expect((await listEnvelopes()).map((envelope) => JSON.stringify(envelope))).toEqual([
      expect.not.stringContaining("holiday"),
    ])
  })

  it("sends no uncaught error after consent is withdrawn", async () => {
    const { reporter, listEnvelopes } = createReporterFixture()
    reporter.setEnabled(false)

    captureException(new Error("Uncaught"))

    expect(await listEnvelopes()).toEqual([])
  })
})
