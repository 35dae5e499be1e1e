import { REPORTS_PATH } from "@alcove/protocol"

import { createPair, expectRefusal } from "./support/fixtures"
import { describeWithBuild, runBuiltScript, startRelayProcess } from "./support/relayProcess"
import { executeSql } from "./support/scratchSchema"
import { createTestDatabase } from "./support/stores"
import { migrateDatabase } from "../../apps/relay/src/storage/postgres/migrateDatabase"
import { MIGRATIONS } from "../../apps/relay/src/storage/postgres/migrations"

async function createProcessFixture() {
  const databaseUrl = await createTestDatabase()
  const relay = await startRelayProcess(databaseUrl)
  const runAdmin = (...args: string[]) => runBuiltScript(databaseUrl, "admin.js", ...args)
  return { relay, runAdmin, ...(await createPair(relay.url)) }
}

describeWithBuild("relay operations", () => {
  it("applies each migration once when nodes start together", async () => {
    const databaseUrl = await createTestDatabase()

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)))

    expect(await executeSql(databaseUrl, "select from migrations")).toHaveLength(MIGRATIONS.length)
  })

  it("names a missing variable and does not start", async () => {
    const expected = { code: 1, stderr: "Invalid environment:\n  DATABASE_URL: required\n" }

    await expect(runBuiltScript("", "main.js")).rejects.toMatchObject(expected)
  })

  it("exits with code 0 on SIGTERM", async () => {
    const { relay } = await createProcessFixture()

    expect(await relay.stop("SIGTERM")).toBe(0)
  })

  it("serves metrics on their own port", async () => {
    const { relay, senderConnection, recipient } = await createProcessFixture()
    await senderConnection.sendEnvelope(recipient)

    const metrics = await (await fetch(`${relay.metricsUrl}/metrics`)).text()

    expect(metrics).toContain("relay_connections 1")
    expect(metrics).toContain('relay_events_total{event="envelope"} 1')
  })

  it("reports its health", async () => {
    const { relay } = await createProcessFixture()

    expect(await (await fetch(`${relay.url}/health`)).json()).toEqual({ status: "ok" })
  })

  describe("the admin command", () => {
    it("lists reports", async () => {
      const { runAdmin, sender, recipient } = await createProcessFixture()
      await recipient.postJson(REPORTS_PATH, { peerId: sender.id, reason: "spam" })

      const { stdout } = await runAdmin("reports")

      expect(stdout).toContain(`${sender.id}\tno\tspam\t${recipient.id}`)
    })

    it("ends all access of a banned device", async () => {
      const { runAdmin, sender, senderConnection, recipient } = await createProcessFixture()
      const { inviteId } = await sender.createInvite()

      await runAdmin("ban", sender.id)

      await senderConnection.waitForDisconnection()
      await expectRefusal(sender.connect(), "deviceBanned")
      await expectRefusal(sender.createInvite(), "deviceBanned")
      await expectRefusal(sender.restoreOnNewDevice().claimIdentity(), "deviceBanned")
      await expectRefusal(recipient.redeemInvite(inviteId), "inviteInvalid")
    })

    it("lets an unbanned device connect", async () => {
      const { runAdmin, recipient } = await createProcessFixture()
      await runAdmin("ban", recipient.id)

      await runAdmin("unban", recipient.id)

      expect((await recipient.connect()).socket.connected).toBe(true)
    })

    it.each([
      [["ban", "unknown"], 'No device has relayUserId "unknown"'],
      [["ban"], "Usage:"],
    ])("fails for the arguments %j", async (args, message) => {
      const command = runBuiltScript(await createTestDatabase(), "admin.js", ...args)

      await expect(command).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(message),
      })
    })
  })
})
