import type { RelayStore } from "./storage/RelayStore"

const USAGE = "Usage: admin reports | admin ban RELAY_USER_ID | admin unban RELAY_USER_ID"
const REPORT_COLUMNS = ["time", "reported", "banned", "reason", "reporter"]

async function formatReports(store: RelayStore): Promise<string> {
  const reports = await store.reports.listAll()
  const devices = await store.devices.findMany(reports.map(({ reportedId }) => reportedId))
  const bannedDevices = devices.filter(({ isBanned }) => isBanned)
  const bannedIds = new Set(bannedDevices.map(({ relayUserId }) => relayUserId))
  const rows = reports.map(({ createdAt, reportedId, reason, reporterId }) => [
    new Date(createdAt).toISOString(),
    reportedId,
    bannedIds.has(reportedId) ? "yes" : "no",
    reason,
    reporterId,
  ])
  return [REPORT_COLUMNS, ...rows].map((row) => row.join("\t")).join("\n")
}

/** Each node closes a banned device's connection at its next reconciliation. */
async function setBanned(
  store: RelayStore,
  relayUserId: string,
  isBanned: boolean,
): Promise<string> {
  const [device] = await store.devices.findMany([relayUserId])
  if (!device) throw new Error(`No device has relayUserId "${relayUserId}"`)
  await store.devices.update(relayUserId, { isBanned })
  if (!isBanned) return `Unbanned ${relayUserId}`
  const invites = await store.invites.listByInviter(relayUserId)
  const inviteIds = invites.map(({ inviteId }) => inviteId)
  await store.invites.deleteUnused(relayUserId, inviteIds)
  return `Banned ${relayUserId}`
}

/** Runs the command line `args` and returns its output. */
export async function runAdminCommand(store: RelayStore, args: string[]): Promise<string> {
  const [command, relayUserId] = args
  if (command === "reports" && args.length === 1) return formatReports(store)
  if ((command === "ban" || command === "unban") && relayUserId && args.length === 2) {
    return setBanned(store, relayUserId, command === "ban")
  }
  throw new Error(USAGE)
}
