import type { QueuedEnvelope, ReportReason } from "@alcove/protocol"

export interface DeviceRow {
  relayUserId: string
  deviceId: string
  tokenHash: string
  pollTokenHash: string
  isBanned: boolean
  /** The highest sequence allocated in this device's queue. */
  lastSequence: number
}

export type DeviceChanges = Partial<Pick<DeviceRow, "deviceId" | "pollTokenHash" | "isBanned">>

export interface DeviceStore {
  /** Does nothing if the device exists. */
  insert(device: DeviceRow): Promise<void>
  findByHash(column: "tokenHash" | "pollTokenHash", hash: string): Promise<DeviceRow | undefined>
  findMany(relayUserIds: string[]): Promise<DeviceRow[]>
  update(relayUserId: string, changes: DeviceChanges): Promise<void>
  /** Also deletes the device's invites, pairings and presence. */
  delete(relayUserId: string): Promise<void>
}

export interface InviteRow {
  inviteId: string
  inviterId: string
  payload: string
  createdAt: number
  expiresAt: number
  redeemerId: string | null
  redemptionId: string | null
}

export interface InviteStore {
  /** Atomic. Does nothing if the id exists or `maxOpenCount` invites are open at `createdAt`. */
  insert(invite: InviteRow, maxOpenCount: number): Promise<void>
  find(inviteId: string): Promise<InviteRow | undefined>
  listByInviter(inviterId: string): Promise<InviteRow[]>
  /** Atomically records the redeemer and pairs it with the inviter, unless the invite is used. */
  redeem(inviteId: string, redeemerId: string, redemptionId: string): Promise<void>
  deleteUnused(inviterId: string, inviteIds: string[]): Promise<void>
  deleteCreatedBefore(cutoff: number): Promise<void>
}

/** A pairing has no direction. */
export interface PairingStore {
  exists(relayUserId: string, peerId: string): Promise<boolean>
  listPeerIds(relayUserId: string): Promise<string[]>
  /** Once this resolves, no `EnvelopeStore.append` for the pair can still commit. */
  delete(relayUserId: string, peerId: string): Promise<void>
}

export interface Route {
  senderId: string
  recipientId: string
}

/** Matches rows by sender, by recipient, or by both. */
export type RouteFilter = Partial<Route> & ({ senderId: string } | { recipientId: string })

export interface Usage {
  count: number
  sizeBytes: number
}

export interface EnvelopeRow {
  envelope: QueuedEnvelope
  /** Grows in commit order within one recipient's queue, and can have gaps. */
  sequence: number
  /** Whether a blob with the same id, sender and recipient existed when the row was stored. */
  hasBlob: boolean
}

export type AppendResult =
  { status: "stored"; row: EnvelopeRow } | { status: "duplicate" } | { status: "notPaired" }

export interface QueueCursor {
  recipientId: string
  afterSequence: number
  maxCount: number
}

export interface EnvelopeKey {
  recipientId: string
  msgId: string
}

export interface EnvelopeStore {
  /** Commits the envelopes of paired devices together, in order. Returns a result for each. */
  append(envelopes: QueuedEnvelope[], acceptedAt: number): Promise<AppendResult[]>
  /**
   * Returns a page for each cursor, in sequence order. A page ends early with the row that brings
   * its total ciphertext length to `maxPageBytes`.
   */
  listPages(cursors: QueueCursor[], maxPageBytes: number): Promise<EnvelopeRow[][]>
  /** Returns 0 if no envelope of `kind` is queued. */
  findLatestSequence(recipientId: string, kind: QueuedEnvelope["kind"]): Promise<number>
  measureUsage(route: Route): Promise<Usage>
  /** Returns the `msgId` of each deleted row that has a blob. */
  deleteMany(keys: EnvelopeKey[]): Promise<string[]>
  deleteByRoute(filter: RouteFilter): Promise<void>
  deleteAcceptedBefore(cutoff: number): Promise<void>
}

export interface BlobRow extends Route {
  blobId: string
  sizeBytes: number
  createdAt: number
}

/** Who owns each blob. The bytes are in `FileBlobStore`. */
export interface BlobIndex {
  /** Returns false, and changes nothing, if the id exists with another route. */
  upsert(blob: BlobRow): Promise<boolean>
  findMany(blobIds: string[]): Promise<BlobRow[]>
  measureUsage(senderId: string): Promise<Usage>
  delete(blobId: string): Promise<void>
  /** Returns the deleted ids. */
  deleteByRoute(filter: RouteFilter): Promise<string[]>
  /** Deletes the rows created before `cutoff` that no envelope names. */
  deleteOrphans(cutoff: number): Promise<void>
}

/** Exists only while the device shares its presence. */
export interface PresenceRow {
  relayUserId: string
  connectionId: string | null
  isOnline: boolean
  lastSeenAt: number
}

export interface PresenceStore {
  upsert(presence: PresenceRow): Promise<void>
  findMany(relayUserIds: string[]): Promise<PresenceRow[]>
  markOnline(connectionIds: string[], lastSeenAt: number): Promise<void>
  /** Also clears `connectionId`. Returns whether a row had it. */
  markOffline(connectionId: string, lastSeenAt: number): Promise<boolean>
  /** Marks online rows last seen before `cutoff` as offline, and returns their `relayUserId`. */
  markStaleOffline(cutoff: number): Promise<string[]>
  /** Returns whether the row existed. */
  delete(relayUserId: string): Promise<boolean>
}

export interface ReportRow {
  reporterId: string
  reportedId: string
  reason: ReportReason
  createdAt: number
}

export interface ReportStore {
  /** Does nothing if `reporterId` has already reported `reportedId`. */
  insert(report: ReportRow): Promise<void>
  /** Newest first. */
  listAll(): Promise<ReportRow[]>
}

/** Stores rows; the rules are in the services. Times are milliseconds since the Unix epoch. */
export interface RelayStore {
  devices: DeviceStore
  invites: InviteStore
  pairings: PairingStore
  envelopes: EnvelopeStore
  blobs: BlobIndex
  presence: PresenceStore
  reports: ReportStore
  /** Rejects if the store is unreachable. */
  checkHealth(): Promise<void>
}
