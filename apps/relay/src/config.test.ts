import { readFileSync } from "node:fs"
import path from "node:path"
import { parseEnv } from "node:util"

import { parseConfig } from "./config"

const REQUIRED_VARIABLES = { DATABASE_URL: "postgres://localhost/alcove", MEDIA_DIRECTORY: "media" }

describe("parseConfig", () => {
  it("has the defaults that .env.example shows", () => {
    const example = parseEnv(readFileSync(path.join(__dirname, "../.env.example"), "utf8"))

    expect(parseConfig({ ...example, ...REQUIRED_VARIABLES })).toEqual(
      parseConfig(REQUIRED_VARIABLES),
    )
  })

  it("treats an empty variable as unset", () => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: "" }).PORT).toBe(4000)
  })

  it("splits TRUSTED_PROXIES at commas", () => {
    const config = parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: "::1, 10.0.0.0/8" })

    expect(config.TRUSTED_PROXIES).toEqual(["::1", "10.0.0.0/8"])
  })

  it.each([
    ["DATABASE_URL", "mysql://localhost/alcove"],
    ["MEDIA_DIRECTORY", " "],
    ["PORT", "http"],
    ["PORT", "70000"],
    ["TRUSTED_PROXIES", "true"],
    ["LOG_LEVEL", "verbose"],
    ["MAX_INVITES_PER_HOUR", "0"],
  ])("names %s when its value is %j", (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `)
  })
})
