import { applicationId } from "expo-application"
import { AuthRequest, Prompt } from "expo-auth-session"
import { Platform } from "react-native"

import { DriveBackupStore } from "@/core/backup/drive/DriveBackupStore"
import type { GoogleParams } from "@/core/backup/drive/googleRequest"
import { DRIVE_SCOPE, exchangeAuthorizationCode } from "@/core/backup/drive/googleTokens"
import { BackupError } from "@/core/backup/failures"
import type { BackupProvider } from "@/services/backupProvider"

const AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth"
const TOKEN_URL = "https://oauth2.googleapis.com/token"
const API_URL = "https://www.googleapis.com"

export function createNativeBackupProvider(services: GoogleParams["services"]): BackupProvider {
  const clientId = getClientId() ?? ""
  const params = { services, clientId, tokenUrl: TOKEN_URL, apiUrl: API_URL }
  return {
    isConfigured: clientId !== "",
    signIn: () => signInToGoogle(params),
    openStore: (refreshToken) => new DriveBackupStore(params, refreshToken),
  }
}

function getClientId(): string | undefined {
  return Platform.OS === "ios"
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID
}

/** The library's Google provider is not used, because it also requests the profile and email. */
async function signInToGoogle(params: GoogleParams): Promise<string | null> {
  const redirectUri = `${applicationId}:/oauthredirect`
  const request = new AuthRequest({
    clientId: params.clientId,
    redirectUri,
    scopes: [DRIVE_SCOPE],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
  })
  const result = await request.promptAsync({ authorizationEndpoint: AUTHORIZATION_URL })
  if (result.type !== "success" && result.type !== "error") return null
  if (result.params.error === "access_denied") return null

  const { code } = result.params
  const { codeVerifier } = request
  if (result.type === "error" || !code || !codeVerifier) {
    throw new BackupError({ status: "refused" }, { cause: result.error })
  }
  return exchangeAuthorizationCode(params, { code, codeVerifier, redirectUri })
}
