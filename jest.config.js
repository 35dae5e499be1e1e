const ESM_PACKAGES = "@noble|@scure|@formatjs|cookie|mime|uuid|uqr"
const NATIVE_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@sentry|lucide-react-native|standard-navigation"

const sharedConfig = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/apps/mobile/app/$1",
    "^@(dev|test)/(.*)$": "<rootDir>/$1/$2",
  },
  setupFilesAfterEnv: ["<rootDir>/test/support/setupCleanup.ts"],
  modulePathIgnorePatterns: ["<rootDir>/.data", "<rootDir>/apps/[^/]+/dist"],
}

/** `*.test.ts` runs in Node; `*.test.tsx` renders components under the iOS preset. */
module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      transform: {
        "\\.m?[jt]sx?$": [
          "babel-jest",
          { presets: ["babel-preset-expo"], caller: { platform: "web", isServer: true } },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_PACKAGES})/)`],
    },
    {
      ...sharedConfig,
      displayName: "native",
      preset: "jest-expo/ios",
      setupFilesAfterEnv: [
        "<rootDir>/test/support/setupNativeTests.ts",
        ...sharedConfig.setupFilesAfterEnv,
      ],
      testMatch: ["<rootDir>/**/*.test.tsx"],
      transform: {
        "\\.m?[jt]sx?$": [
          "babel-jest",
          {
            presets: ["babel-preset-expo"],
            caller: { name: "metro", bundler: "metro", platform: "ios" },
          },
        ],
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(.*/node_modules/)?((${ESM_PACKAGES})/|${NATIVE_PACKAGES}))`,
        "/node_modules/react-native-(reanimated|worklets)/plugin/",
        "/node_modules/@react-native/babel-preset/",
      ],
    },
  ],
}
