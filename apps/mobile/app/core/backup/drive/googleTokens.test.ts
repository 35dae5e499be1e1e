import { createDriveFixture } from "@test/support/backup/createDriveFixture"
import { GOOGLE_GRANT } from "@test/support/backup/FakeGoogleServer"

import { exchangeAuthorizationCode } from "./googleTokens"

describe("exchangeAuthorizationCode", () => {
  it("returns the refresh token", async () => {
    const { params } = await createDriveFixture()

    expect(await exchangeAuthorizationCode(params, GOOGLE_GRANT)).toBe(GOOGLE_GRANT.refreshToken)
  })

  it("stays signed out when the user withheld the Drive scope", async () => {
    const { server, params } = await createDriveFixture()
    server.grantedScope = "openid"

    await expect(exchangeAuthorizationCode(params, GOOGLE_GRANT)).rejects.toThrow(
      "status=signedOut",
    )
  })

  it("reports an unknown client id as refused", async () => {
    const { params } = await createDriveFixture()

    const exchange = exchangeAuthorizationCode({ ...params, clientId: "unknown" }, GOOGLE_GRANT)

    await expect(exchange).rejects.toThrow("status=refused")
  })
})
