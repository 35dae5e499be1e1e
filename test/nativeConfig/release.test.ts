import fs from "node:fs"
import path from "node:path"

import { DISGUISES } from "@/core/settings/deviceSettings"

import { introspectConfig, MOBILE_DIRECTORY } from "./introspectConfig"

const PNG_COLOR_TYPE_OFFSET = 25
const PNG_COLOR_TYPE_RGB = 2

let config

beforeAll(async () => {
  config = await introspectConfig()
})

function getName({ $ }) {
  return $["android:name"]
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions(): string[] {
  const rootDirectory = path.join(MOBILE_DIRECTORY, "../..")
  const { packages } = JSON.parse(fs.readFileSync(`${rootDirectory}/package-lock.json`, "utf8"))
  return Object.keys(packages)
    .map((directory) => path.join(rootDirectory, directory, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, "utf8"))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name)
}

function listMergedPermissions(): string[] {
  const entries = config.manifest["uses-permission"]
  const blockedNames = entries.filter(({ $ }) => $["tools:node"] === "remove").map(getName)
  return [...new Set([...entries.map(getName), ...listLibraryPermissions()])]
    .filter((name) => !blockedNames.includes(name))
    .map((name) => name.replace("android.permission.", ""))
    .sort()
}

describe("Android launcher", () => {
  it("has an alias for every value of the disguise setting", () => {
    const names = config.application["activity-alias"].map(getName)

    expect(names).toEqual(DISGUISES.map((disguise) => `.launcher.${disguise}`))
  })

  it("gives each alias its own label and icon", () => {
    const aliases = config.application["activity-alias"]

    expect(aliases.map(({ $ }) => [$["android:label"], $["android:icon"]])).toEqual([
      ["Alcove", "@mipmap/ic_launcher"],
      ["Calculator", "@mipmap/ic_launcher_calculator"],
      ["Notes", "@mipmap/ic_launcher_notes"],
      ["Reminders", "@mipmap/ic_launcher_reminders"],
      ["Sketch pad", "@mipmap/ic_launcher_sketch"],
    ])
  })

  it("has exactly one entry after an install", () => {
    const entries = [...config.application.activity, ...config.application["activity-alias"]]
      .filter(({ $ }) => $["android:enabled"] !== "false")
      .filter((component) => JSON.stringify(component).includes("category.LAUNCHER"))

    expect(entries.map(getName)).toEqual([".launcher.none"])
  })

  it("keeps the link schemes on an enabled MainActivity", () => {
    const [activity] = config.application.activity
    const schemes = activity["intent-filter"].flatMap(({ data }) =>
      data.map(({ $ }) => $["android:scheme"]),
    )

    expect(activity.$["android:enabled"]).toBeUndefined()
    expect(schemes.sort()).toEqual(["alcove", "app.everyday.utilities"])
  })
})

describe("iOS icons", () => {
  it("declares an alternate icon for each disguise", () => {
    const { CFBundleAlternateIcons } = config.ios.infoPlist.CFBundleIcons

    expect(["none", ...Object.keys(CFBundleAlternateIcons)]).toEqual(DISGUISES)
  })

  it.each(DISGUISES)("has no alpha channel in the %s icon, as the App Store requires", (name) => {
    const png = fs.readFileSync(path.join(MOBILE_DIRECTORY, "assets/icons", name, "square.png"))

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB)
  })
})

describe("permissions", () => {
  it("requests only the Android permissions that a feature uses", () => {
    expect(listMergedPermissions()).toEqual([
      "ACCESS_MEDIA_LOCATION",
      "ACCESS_NETWORK_STATE",
      // expo-screen-capture registers its callback at start-up, which throws without this one.
      "DETECT_SCREEN_CAPTURE",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_CONTACTS",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_CONTACTS",
      "WRITE_EXTERNAL_STORAGE",
    ])
  })

  it("overrides a library's API limit on READ_MEDIA_IMAGES", () => {
    const entries = config.manifest["uses-permission"].filter((entry) =>
      getName(entry).endsWith("READ_MEDIA_IMAGES"),
    )

    expect(entries.map(({ $ }) => $["tools:node"])).toEqual(["replace"])
  })

  it.each(["Contacts", "FaceID", "Microphone", "PhotoLibrary", "PhotoLibraryAdd"])(
    "explains the %s permission in the app's own words",
    (name) => {
      expect(config.ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Alcove /)
    },
  )

  it.each(["Camera", "Motion"])("does not declare the %s permission on iOS", (name) => {
    expect(config.ios.infoPlist).not.toHaveProperty(`NS${name}UsageDescription`)
  })

  it("has no iOS entitlement", () => {
    expect(config.ios.entitlements).toEqual({})
  })

  it("runs in the iOS background only for the message poll", () => {
    expect(config.ios.infoPlist.UIBackgroundModes).toEqual(["processing"])
  })
})

describe("data protection", () => {
  it("opts out of Android backup and device transfer", () => {
    expect(config.application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    })
  })

  it("builds SQLCipher on both platforms", () => {
    const key = "expo.sqlite.useSQLCipher"

    expect(config.android.gradleProperties).toContainEqual({ type: "property", key, value: "true" })
    expect(config.ios.podfileProperties[key]).toBe("true")
  })

  it("allows no cleartext traffic", () => {
    expect(config.application.$["android:usesCleartextTraffic"]).toBe("false")
    expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    })
  })
})

it("leaves the shake gesture to the app on iOS", () => {
  expect(config.ios.infoPlist.UIApplicationSupportsShakeToEdit).toBe(false)
})
