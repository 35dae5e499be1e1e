import { randomUUID } from "node:crypto"
import { once } from "node:events"
import fs from "node:fs"
import http from "node:http"
import type { AddressInfo } from "node:net"
import os from "node:os"
import path from "node:path"

import {
  createErrorResponse,
  type DriveRequest,
  type DriveResponse,
  FakeDriveApi,
} from "./FakeDriveApi"

export const GOOGLE_GRANT = {
  clientId: "test.apps.googleusercontent.com",
  code: "4/authorization+code",
  codeVerifier: "code-verifier",
  redirectUri: "app.test:/oauthredirect",
  refreshToken: "1//refresh+token",
}

/** Returning `disconnect` closes the connection with no response; `stall` leaves it open. */
type InterceptedResponse = DriveResponse | "disconnect" | "stall"

interface Interception {
  matchesRequest: (request: DriveRequest) => boolean
  createResponse: (request: DriveRequest) => InterceptedResponse
  remainingCount: number
}

/** Google's token endpoint and Drive API for one account, on a loopback port. */
export class FakeGoogleServer {
  grantedScope = "https://www.googleapis.com/auth/drive.appdata"
  isGrantRevoked = false
  issuedTokenCount = 0
  private readonly directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), "alcove-drive-"))
  readonly drive = new FakeDriveApi(this.directoryPath)
  private accessToken = randomUUID()
  private readonly interceptions: Interception[] = []
  private readonly server = http.createServer((request, response) => {
    this.serveRequest(request, response).catch(() => response.destroy())
  })

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, "127.0.0.1"), "listening")
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections()
    await once(this.server, "close")
    fs.rmSync(this.directoryPath, { recursive: true })
  }

  expireAccessToken(): void {
    this.accessToken = randomUUID()
  }

  /** Answers the next `count` matching requests with `createResponse`. */
  interceptRequests(
    matchesRequest: Interception["matchesRequest"],
    createResponse: Interception["createResponse"],
    count = 1,
  ): void {
    this.interceptions.push({ matchesRequest, createResponse, remainingCount: count })
  }

  handleRequest(request: DriveRequest): DriveResponse {
    if (request.url.pathname === "/token") return this.issueToken(request)
    const isAuthorized = request.headers.authorization === `Bearer ${this.accessToken}`
    return isAuthorized ? this.drive.handleRequest(request) : createErrorResponse(401, "authError")
  }

  private async serveRequest(
    message: http.IncomingMessage,
    output: http.ServerResponse,
  ): Promise<void> {
    const request = {
      method: message.method ?? "GET",
      url: new URL(message.url ?? "/", this.url),
      headers: message.headers,
      body: Buffer.concat(await message.toArray()),
    }
    const interception = this.interceptions.find(
      ({ matchesRequest, remainingCount }) => remainingCount > 0 && matchesRequest(request),
    )
    if (interception) interception.remainingCount--
    const response = interception?.createResponse(request) ?? this.handleRequest(request)

    if (response === "disconnect") output.destroy()
    else if (response !== "stall") {
      const { status, headers, body } = response
      output.writeHead(status, headers).end(Buffer.isBuffer(body) ? body : JSON.stringify(body))
    }
  }

  private issueToken({ body }: DriveRequest): DriveResponse {
    const fields = Object.fromEntries(new URLSearchParams(body.toString()))
    if (fields.client_id !== GOOGLE_GRANT.clientId)
      return { status: 401, body: { error: "invalid_client" } }
    const isRefresh =
      fields.grant_type === "refresh_token" && fields.refresh_token === GOOGLE_GRANT.refreshToken
    const isExchange =
      fields.grant_type === "authorization_code" &&
      fields.code === GOOGLE_GRANT.code &&
      fields.code_verifier === GOOGLE_GRANT.codeVerifier &&
      fields.redirect_uri === GOOGLE_GRANT.redirectUri
    if (this.isGrantRevoked || !(isRefresh || isExchange))
      return { status: 400, body: { error: "invalid_grant" } }

    this.issuedTokenCount++
    const token = { access_token: this.accessToken, expires_in: 3599, scope: this.grantedScope }
    const refreshToken = isExchange ? GOOGLE_GRANT.refreshToken : undefined
    return { status: 200, body: { ...token, token_type: "Bearer", refresh_token: refreshToken } }
  }
}
