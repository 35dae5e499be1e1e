import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from "expo/config-plugins"
import { join } from "node:path"

const RULES_RESOURCE_NAME = "data_extraction_rules"
const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
]

/** Keeps the app's data out of Android's device transfer and off cleartext connections. */
const withDataProtection: ConfigPlugin = (config) =>
  withPlugins(config, [withApplicationAttributes, withExtractionRules])

const withApplicationAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`
    // The template's debug manifest overrides this, so a development build reaches a local relay.
    application.$["android:usesCleartextTraffic"] = "false"
    return mod
  })

/** From Android 12 on, `allowBackup="false"` no longer stops a transfer to a new phone. */
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot } = mod.modRequest
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot)
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } }))
      await XML.writeXMLAsync({
        path: join(resourceDirectory, "xml", `${RULES_RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
        },
      })
      return mod
    },
  ])

export default withDataProtection
