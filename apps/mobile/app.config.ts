import type { ExpoConfig } from "expo/config"

/** File managers and store links show the id, so it says nothing about a vault. */
const APPLICATION_ID = "app.everyday.utilities"

/** Anything else is a release, so a forgotten variable cannot allow cleartext traffic. */
const isDevelopmentBuild = process.env.APP_VARIANT === "development"
const relayUrl = String(process.env.EXPO_PUBLIC_RELAY_URL ?? "")

if (relayUrl && !relayUrl.startsWith("https://") && !isDevelopmentBuild) {
  throw new Error(
    `EXPO_PUBLIC_RELAY_URL must use https unless APP_VARIANT=development, received ${relayUrl}`,
  )
}

/** Android stores the enabled alias by name: renaming a released one leaves its users no icon. */
const launcherIcons = [
  { name: "none", label: "Alcove", isPrimary: true },
  { name: "calculator", label: "Calculator" },
  { name: "notes", label: "Notes" },
  { name: "reminders", label: "Reminders" },
  { name: "sketch", label: "Sketch pad" },
]

/** Android would load these through the cache directory, which the app empties during launch. */
const androidFonts = [
  "@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf",
  "@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf",
  "@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf",
  "@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf",
  "@expo-google-fonts/space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold.ttf",
]

const photosPermission =
  "Alcove reads the photos and videos that you choose to hide or send, and deletes originals only when you agree."
const savePhotosPermission = "Alcove saves the photos and videos that you unhide to your library."
const contactsPermission =
  "Alcove reads the contacts that you choose to hide, and removes or restores them when you ask."
const microphonePermission = "Alcove uses the microphone only while you record a voice note."
const faceIDPermission = "Alcove can use Face ID instead of your PIN."

/** Permissions that the project template or a library merges in, and that the app never uses. */
const blockedPermissions = [
  // The project template
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-image-picker
  "android.permission.CAMERA",
  // expo-sensors, for the pedometer
  "android.permission.ACTIVITY_RECOGNITION",
  // NetInfo, for the Wi-Fi network's name
  "android.permission.ACCESS_WIFI_STATE",
  // expo-background-task, through WorkManager
  "android.permission.FOREGROUND_SERVICE",
  // expo-application
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications, through Firebase Messaging
  "com.google.android.c2dm.permission.RECEIVE",
  // expo-notifications, through ShortcutBadger
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
]

const config: ExpoConfig = {
  name: "Alcove",
  slug: "alcove",
  scheme: "alcove",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/none/square.png",

  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/none/foreground.png",
      monochromeImage: "./assets/icons/none/foreground.png",
      backgroundImage: "./assets/icons/none/background.png",
    },
    // Without it, Android 12 and later sample the accelerometer too slowly to detect a shake.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions,
    // Google sign-in redirects to the application id, which Expo registers by itself on iOS.
    intentFilters: [
      { action: "VIEW", category: ["DEFAULT", "BROWSABLE"], data: { scheme: APPLICATION_ID } },
    ],
  },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // A panic shake after typing would otherwise raise the "Undo Typing" alert.
      UIApplicationSupportsShakeToEdit: false,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      // The local module measures lockout and auto-lock against the time since boot.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
      ],
    },
  },

  plugins: [
    // Mods run in reverse order, so these three see and correct what the libraries have added.
    ["./plugins/withLauncherIcons", { icons: launcherIcons }],
    "./plugins/withPermissionCorrections",
    "./plugins/withDataProtection",

    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    "expo-background-task",
    ["expo-contacts", { contactsPermission }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopmentBuild }],
    ["expo-font", { android: { fonts: androidFonts } }],
    ["expo-image-picker", { photosPermission, microphonePermission, cameraPermission: false }],
    ["expo-local-authentication", { faceIDPermission }],
    [
      "expo-media-library",
      {
        photosPermission,
        savePhotosPermission,
        granularPermissions: ["photo", "video"],
        // Otherwise Android removes the location from a photo's bytes before they are imported.
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ["expo-notifications", { icon: "./assets/icons/notification.png" }],
    ["expo-secure-store", { faceIDPermission, configureAndroidBackup: false }],
    ["expo-sensors", { motionPermission: false }],
    [
      "expo-splash-screen",
      {
        // The splash appears under every disguise. Android's theme requires an image.
        image: "./assets/transparent.png",
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#000000" },
      },
    ],
    ["expo-sqlite", { useSQLCipher: true }],
    ["expo-video", { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
  ],
}

export default config
