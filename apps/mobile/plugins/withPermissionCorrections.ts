import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins"

/** Corrects what libraries add to the native projects and offer no option for. */
const withPermissionCorrections: ConfigPlugin = (config) =>
  withPlugins(config, [withUncappedImageAccess, withoutPushEntitlement, withoutBackgroundFetch])

/** expo-screen-capture declares this permission for API 33 alone, which would hide the gallery. */
const withUncappedImageAccess: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults)
    const name = "android.permission.READ_MEDIA_IMAGES"
    manifest["uses-permission"] = [
      ...(manifest["uses-permission"] ?? []).filter(({ $ }) => $["android:name"] !== name),
      { $: { "android:name": name, "tools:node": "replace" } },
    ]
    return mod
  })

/** expo-notifications adds the entitlement, but the app shows only local notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"]
    return mod
  })

/** expo-task-manager adds the `fetch` mode, but expo-background-task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? []
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch")
    return mod
  })

export default withPermissionCorrections
