import type {
  BlobRow,
  DeviceRow,
  EnvelopeRow,
  InviteRow,
  PresenceRow,
  ReportRow,
  Route,
  RouteFilter,
} from "../../apps/relay/src/storage/RelayStore"

/** Rows by primary key. A row is replaced and never mutated, so a returned row is a snapshot. */
class Table<Row> extends Map<string, Row> {
  selectRows(predicate: (row: Row) => boolean): Row[] {
    return [...this.values()].filter(predicate)
  }

  getRows(keys: string[]): Row[] {
    return [...new Set(keys)].flatMap((key) => this.get(key) ?? [])
  }

  insertIfAbsent(key: string, row: Row): void {
    if (!this.has(key)) this.set(key, row)
  }

  /** Returns the matching rows as they were before the update. */
  updateRows(predicate: (row: Row) => boolean, changes: Partial<Row>): Row[] {
    const entries = [...this].filter(([, row]) => predicate(row))
    for (const [key, row] of entries) this.set(key, { ...row, ...changes })
    return entries.map(([, row]) => row)
  }

  deleteRows(predicate: (row: Row) => boolean): Row[] {
    const entries = [...this].filter(([, row]) => predicate(row))
    for (const [key] of entries) this.delete(key)
    return entries.map(([, row]) => row)
  }
}

export class Tables {
  readonly devices = new Table<DeviceRow>()
  readonly invites = new Table<InviteRow>()
  readonly pairings = new Table<[string, string]>()
  readonly envelopes = new Table<Route & { row: EnvelopeRow; acceptedAt: number }>()
  readonly blobs = new Table<BlobRow>()
  readonly presence = new Table<PresenceRow>()
  readonly reports = new Table<ReportRow>()
}

export function getPairingKey(firstId: string, secondId: string): string {
  return [firstId, secondId].sort().join()
}

export function matchesRoute(route: Route, filter: RouteFilter): boolean {
  const { senderId = route.senderId, recipientId = route.recipientId } = filter
  return route.senderId === senderId && route.recipientId === recipientId
}
