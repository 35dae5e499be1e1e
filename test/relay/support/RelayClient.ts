import {
  type ClaimRequest,
  CONTACTS_PATH,
  createAuthHeaders,
  createInviteResponseSchema,
  type Credentials,
  credentialsSchema,
  DEVICE_CLAIM_PATH,
  getMediaDownloadPath,
  getMediaUploadPath,
  INVITES_PATH,
  listInvitesResponseSchema,
  MEDIA_CONTENT_TYPE,
  PENDING_MESSAGES_PATH,
  pendingMessagesSchema,
  REDEEM_INVITE_PATH,
  redeemInviteResponseSchema,
  relayRefusalSchema,
  type SocketAuth,
} from "@alcove/protocol"
import { randomUUID } from "node:crypto"
import { runInThisContext } from "node:vm"

import { registerCleanup } from "@test/support/cleanup"

import { waitForConnection } from "./clientSocket"
import { createRandomText, createRegistration } from "./payloads"
import { RelayConnection } from "./RelayConnection"

/** Node's own `fetch`; the native preset replaces the global with a stub. */
const nodeFetch: typeof fetch = runInThisContext("fetch")

/** One device that speaks the raw protocol. A refused request rejects with its `RelayRefusal`. */
export class RelayClient {
  registration = createRegistration()
  credentials: Credentials = { relayUserId: "", token: "", pollToken: "" }

  constructor(public url: string) {}

  get id() {
    return this.credentials.relayUserId
  }

  get authHeaders() {
    return createAuthHeaders({ ...this.credentials, ...this.registration })
  }

  async sendRequest(method: string, path: string, { headers, body }: RequestInit = {}) {
    const init = { method, body, headers: { ...this.authHeaders, ...headers } }
    const response = await nodeFetch(this.url + path, init)
    if (!response.ok) throw relayRefusalSchema.parse(await response.json())
    return response
  }

  postJson(path: string, body: object, headers = {}) {
    return this.sendRequest("POST", path, {
      headers: { "content-type": "application/json", ...headers },
      body: JSON.stringify(body),
    })
  }

  async createInvite(inviteId = createRandomText(32), payload = createRandomText(1300)) {
    const { registration } = this
    const response = await this.postJson(INVITES_PATH, { registration, inviteId, payload })
    const result = createInviteResponseSchema.parse(await response.json())
    this.credentials = result.credentials
    return { ...result, inviteId, payload }
  }

  async redeemInvite(inviteId: string, redemptionId = randomUUID(), headers = {}) {
    const body = { registration: this.registration, inviteId, redemptionId }
    const response = await this.postJson(REDEEM_INVITE_PATH, body, headers)
    const result = redeemInviteResponseSchema.parse(await response.json())
    this.credentials = result.credentials
    return result
  }

  async listInvites() {
    const response = await this.sendRequest("GET", INVITES_PATH)
    return listInvitesResponseSchema.parse(await response.json()).invites
  }

  /** Invites a new device and returns it, paired. */
  async addPeer() {
    const peer = new RelayClient(this.url)
    await peer.redeemInvite((await this.createInvite()).inviteId)
    return peer
  }

  removeContact(peer: RelayClient) {
    return this.sendRequest("DELETE", `${CONTACTS_PATH}/${peer.id}`)
  }

  /** Returns the same identity on a new `deviceId`, which has not claimed it yet. */
  restoreOnNewDevice() {
    const restored = new RelayClient(this.url)
    restored.registration = { ...this.registration, deviceId: randomUUID() }
    restored.credentials = this.credentials
    return restored
  }

  async claimIdentity({ peerIds = [], inviteIds = [] }: Partial<ClaimRequest> = {}) {
    const response = await this.postJson(DEVICE_CLAIM_PATH, { peerIds, inviteIds })
    this.credentials = credentialsSchema.parse(await response.json())
  }

  async getPendingMessages() {
    const headers = { authorization: `Bearer ${this.credentials.pollToken}` }
    const response = await this.sendRequest("GET", PENDING_MESSAGES_PATH, { headers })
    return pendingMessagesSchema.parse(await response.json())
  }

  async uploadBlob(recipient: RelayClient, body = "0123456789", blobId: string = randomUUID()) {
    const headers = { "content-type": MEDIA_CONTENT_TYPE }
    await this.sendRequest("PUT", getMediaUploadPath(blobId, recipient.id), { headers, body })
    return blobId
  }

  async downloadBlob(blobId: string) {
    return (await this.sendRequest("GET", getMediaDownloadPath(blobId))).text()
  }

  async connect(authOverrides: Partial<SocketAuth> = {}) {
    const connection = new RelayConnection(this.url, {
      relayUserId: this.id,
      token: this.credentials.token,
      deviceId: this.registration.deviceId,
      sharePresence: true,
      ...authOverrides,
    })
    registerCleanup(() => connection.socket.close())
    await waitForConnection(connection.socket)
    return connection
  }
}
