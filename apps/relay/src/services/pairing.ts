import { RelayError } from "../RelayError"
import type { PairingStore } from "../storage/RelayStore"

/** The same for an unknown recipient as for a removed one, so it does not reveal who exists. */
export function createNotPairedError(): RelayError {
  return new RelayError("notPaired", "the recipient is not paired with the sender")
}

export async function assertPaired(
  pairings: PairingStore,
  senderId: string,
  recipientId: string,
): Promise<void> {
  if (!(await pairings.exists(senderId, recipientId))) throw createNotPairedError()
}
