import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  XML,
} from "expo/config-plugins"
import { cp, writeFile } from "node:fs/promises"
import { join } from "node:path"

interface LauncherIcon {
  /** Names the directory in `assets/icons`, the Android alias and the iOS icon set. */
  name: string
  label: string
  isPrimary?: boolean
}

const LAUNCHER_CATEGORY = "android.intent.category.LAUNCHER"

/** Declares the icons that the `alcove-system` module switches between. */
const withLauncherIcons: ConfigPlugin<{ icons: LauncherIcon[] }> = (config, { icons }) => {
  // Expo itself writes the images of the primary icon.
  const alternateNames = icons.filter(({ isPrimary }) => !isPrimary).map(({ name }) => name)
  return withPlugins(config, [
    [withAndroidAliases, icons],
    [withAndroidImages, alternateNames],
    [withIosAlternateIcons, alternateNames],
    [withIosBuildSetting, alternateNames],
    [withIosImages, alternateNames],
  ])
}

/** MainActivity stays enabled and keeps its links; only its launcher entry moves to the aliases. */
const withAndroidAliases: ConfigPlugin<LauncherIcon[]> = (config, icons) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults)

    activity["intent-filter"] = activity["intent-filter"]?.filter(
      ({ category }) => !category?.some(({ $ }) => $["android:name"] === LAUNCHER_CATEGORY),
    )
    application["activity-alias"] = icons.map(({ name, label, isPrimary }) => ({
      $: {
        "android:name": `.launcher.${name}`,
        "android:targetActivity": activity.$["android:name"],
        "android:label": label,
        "android:icon": isPrimary ? "@mipmap/ic_launcher" : `@mipmap/ic_launcher_${name}`,
        "android:roundIcon": `@mipmap/ic_launcher_${isPrimary ? "round" : name}`,
        "android:enabled": isPrimary ? "true" : "false",
        "android:exported": "true",
      },
      "intent-filter": [
        {
          action: [{ $: { "android:name": "android.intent.action.MAIN" } }],
          category: [{ $: { "android:name": LAUNCHER_CATEGORY } }],
        },
      ],
    }))
    return mod
  })

const withAndroidImages: ConfigPlugin<string[]> = (config, names) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const name of names) await writeAndroidIcon(mod.modRequest.projectRoot, name)
      return mod
    },
  ])

async function writeAndroidIcon(projectRoot: string, name: string): Promise<void> {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot)
  const resourceName = `ic_launcher_${name}`
  const bitmapPath = join(resourceDirectory, "mipmap-xxxhdpi", resourceName)
  const describeLayer = (layer: string): XML.XMLObject => ({
    $: { "android:drawable": `@mipmap/${resourceName}_${layer}` },
  })

  // Android 7 has no adaptive icons, and uses the rounded bitmap.
  await cp(getImagePath(projectRoot, name, "rounded"), `${bitmapPath}.png`)
  for (const layer of ["background", "foreground"]) {
    await cp(getImagePath(projectRoot, name, layer), `${bitmapPath}_${layer}.png`)
  }
  await XML.writeXMLAsync({
    path: join(resourceDirectory, "mipmap-anydpi-v26", `${resourceName}.xml`),
    xml: {
      "adaptive-icon": {
        $: { "xmlns:android": "http://schemas.android.com/apk/res/android" },
        background: describeLayer("background"),
        foreground: describeLayer("foreground"),
        monochrome: describeLayer("foreground"),
      },
    },
  })
}

const withIosAlternateIcons: ConfigPlugin<string[]> = (config, names) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.CFBundleIcons = {
      CFBundleAlternateIcons: Object.fromEntries(
        names.map((name) => [name, { CFBundleIconName: name }]),
      ),
    }
    return mod
  })

/** Xcode compiles only the icon sets that this setting names. */
const withIosBuildSetting: ConfigPlugin<string[]> = (config, names) =>
  withXcodeProject(config, (mod) => {
    // The xcode package has no type declarations.
    const project = mod.modResults as { addBuildProperty(name: string, value: string): void }
    project.addBuildProperty(
      "ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES",
      `"${names.join(" ")}"`,
    )
    return mod
  })

const withIosImages: ConfigPlugin<string[]> = (config, names) =>
  withDangerousMod(config, [
    "ios",
    async (mod) => {
      for (const name of names) await writeIosIconSet(mod.modRequest.projectRoot, name)
      return mod
    },
  ])

async function writeIosIconSet(projectRoot: string, name: string): Promise<void> {
  const sourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot)
  const iconSetDirectory = join(sourceRoot, "Images.xcassets", `${name}.appiconset`)
  const contents = {
    images: [{ filename: "icon.png", idiom: "universal", platform: "ios", size: "1024x1024" }],
    info: { author: "expo", version: 1 },
  }
  await cp(getImagePath(projectRoot, name, "square"), join(iconSetDirectory, "icon.png"))
  await writeFile(join(iconSetDirectory, "Contents.json"), JSON.stringify(contents, null, 2))
}

function getImagePath(projectRoot: string, name: string, variant: string): string {
  return join(projectRoot, "assets", "icons", name, `${variant}.png`)
}

export default withLauncherIcons
