import { introspectConfig } from "./introspectConfig"

const EXPO_PUBLIC_RELAY_URL = "http://relay.test:4000"

describe("a cleartext relay", () => {
  it("is refused in a release build", async () => {
    await expect(introspectConfig({ EXPO_PUBLIC_RELAY_URL })).rejects.toThrow("must use https")
  })

  it("is allowed on the local network in a development build", async () => {
    const { ios } = await introspectConfig({ EXPO_PUBLIC_RELAY_URL, APP_VARIANT: "development" })

    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true)
  })
})
