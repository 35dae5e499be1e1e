import { CONTACTS_PATH, type ReportRequest, REPORTS_PATH } from "@alcove/protocol"
import { eq } from "drizzle-orm"

import type { VaultContext } from "../../session/context"
import { findIdentity, getRelayDevice } from "../identity/identity"
import { sendRelayRequest } from "../relay/relayRequest"
import { blockedContacts } from "../tables"

/** Tells the relay about each removed or reported contact, then deletes its last trace. */
export async function sendRemovals(vault: VaultContext): Promise<void> {
  const { queries } = vault.database
  for (const { relayUserId, reportReason } of await queries.select().from(blockedContacts)) {
    const device = getRelayDevice(await findIdentity(queries))
    if (device && reportReason) {
      const json: ReportRequest = { peerId: relayUserId, reason: reportReason }
      await sendRelayRequest(vault, { method: "POST", path: REPORTS_PATH, device, json })
    } else if (device) {
      const path = `${CONTACTS_PATH}/${relayUserId}`
      await sendRelayRequest(vault, { method: "DELETE", path, device })
    }
    await queries.delete(blockedContacts).where(eq(blockedContacts.relayUserId, relayUserId))
  }
}
