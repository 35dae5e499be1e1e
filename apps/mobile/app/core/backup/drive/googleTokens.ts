import { z } from "zod"

import { type GoogleParams, parseResponse, sendGoogleRequest } from "./googleRequest"
import type { HttpResponse } from "../../http/sendRequest"
import { BackupError } from "../failures"

/** Grants access to the app's own hidden directory, and to none of the user's files. */
export const DRIVE_SCOPE = "https://www.googleapis.com/auth/drive.appdata"

const grantSchema = z.object({ refresh_token: z.string(), scope: z.string() })
const accessTokenSchema = z.object({ access_token: z.string() })
const errorSchema = z.object({ error: z.string() })

interface Authorization {
  code: string
  codeVerifier: string
  redirectUri: string
}

/** Returns the refresh token for the result of a sign-in. */
export async function exchangeAuthorizationCode(
  params: GoogleParams,
  { code, codeVerifier, redirectUri }: Authorization,
): Promise<string> {
  const response = await requestToken(params, {
    grant_type: "authorization_code",
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  })
  const grant = parseResponse(grantSchema, response)
  // The consent page lets the user continue without granting a requested scope.
  if (!grant.scope.split(" ").includes(DRIVE_SCOPE)) throw new BackupError({ status: "signedOut" })
  return grant.refresh_token
}

export async function fetchAccessToken(
  params: GoogleParams,
  refreshToken: string,
  signal: AbortSignal | undefined,
): Promise<string> {
  const fields = { grant_type: "refresh_token", refresh_token: refreshToken }
  return parseResponse(accessTokenSchema, await requestToken(params, fields, signal)).access_token
}

async function requestToken(
  params: GoogleParams,
  fields: Record<string, string>,
  signal?: AbortSignal,
): Promise<HttpResponse> {
  const response = await sendGoogleRequest(params, {
    method: "POST",
    url: params.tokenUrl,
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams({ client_id: params.clientId, ...fields }).toString(),
    signal,
  })
  if (response.status === 200) return response
  const { error } = parseResponse(errorSchema, response)
  throw new BackupError({ status: error === "invalid_grant" ? "signedOut" : "refused" })
}
