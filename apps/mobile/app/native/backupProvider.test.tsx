import { openAuthSessionAsync } from "expo-web-browser"
import { createHash } from "node:crypto"

import { DRIVE_SCOPE } from "@/core/backup/drive/googleTokens"
import { encodeUtf8 } from "@/core/crypto/encoding"
import { FakeClock } from "@test/support/FakeClock"

import { createNativeBackupProvider } from "./backupProvider"

jest.mock("expo-application", () => ({ applicationId: "app.test" }))
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto")
  return {
    ...jest.requireActual("expo-crypto/build/Crypto.types"),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash("sha256").update(text).digest("base64"),
  }
})

/** Uses the real expo-auth-session. The browser redirects with `redirectQuery`; nothing is sent. */
function createProviderFixture(redirectQuery: Record<string, string> = { code: "code" }) {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "client-id"
  const pageQuery: Record<string, string> = {}
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    Object.assign(pageQuery, Object.fromEntries(new URL(url).searchParams))
    const query = new URLSearchParams({ state: pageQuery.state, ...redirectQuery })
    return { type: "success", url: `${redirectUri}?${query}` }
  })
  const body = encodeUtf8(JSON.stringify({ refresh_token: "refresh-token", scope: DRIVE_SCOPE }))
  const fetch = jest.fn().mockResolvedValue({ status: 200, arrayBuffer: async () => body })
  const provider = createNativeBackupProvider({ network: { fetch }, clock: new FakeClock() })
  return { provider, pageQuery, fetch }
}

describe("createNativeBackupProvider", () => {
  it("is not configured without a client id", () => {
    delete process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID

    expect(createNativeBackupProvider({}).isConfigured).toBe(false)
  })

  it("requests only the application data scope", async () => {
    const { provider, pageQuery } = createProviderFixture()

    await provider.signIn()

    expect(pageQuery).toMatchObject({
      client_id: "client-id",
      redirect_uri: "app.test:/oauthredirect",
      scope: "https://www.googleapis.com/auth/drive.appdata",
    })
  })

  it("exchanges the code with the verifier of its PKCE challenge", async () => {
    const { provider, pageQuery, fetch } = createProviderFixture()

    expect(await provider.signIn()).toBe("refresh-token")

    const verifier = new URLSearchParams(fetch.mock.calls[0][1].body).get("code_verifier")
    expect(createHash("sha256").update(verifier).digest("base64url")).toBe(pageQuery.code_challenge)
  })

  it("treats a denied consent as a cancel", async () => {
    const { provider } = createProviderFixture({ error: "access_denied" })

    expect(await provider.signIn()).toBeNull()
  })

  it("does not exchange a code that arrives with another state", async () => {
    const { provider, fetch } = createProviderFixture({ code: "code", state: "other" })

    await expect(provider.signIn()).rejects.toThrow("status=refused")
    expect(fetch).not.toHaveBeenCalled()
  })
})
