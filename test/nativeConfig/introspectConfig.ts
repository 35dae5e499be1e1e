import { execFile } from "node:child_process"
import path from "node:path"
import { promisify } from "node:util"

import { MEBIBYTE } from "@/core/units"

export const MOBILE_DIRECTORY = path.join(__dirname, "../../apps/mobile")

interface BuildVariables {
  APP_VARIANT?: string
  EXPO_PUBLIC_RELAY_URL?: string
}

/** Returns the native files that the config plugins produce. The default is a release build. */
export async function introspectConfig(variables: BuildVariables = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: MOBILE_DIRECTORY,
      maxBuffer: 16 * MEBIBYTE,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        APP_VARIANT: "",
        EXPO_PUBLIC_RELAY_URL: "",
        ...variables,
      },
    },
  )
  const { android, ios } = JSON.parse(stdout)._internal.modResults
  const { manifest } = android.manifest
  return { android, ios, manifest, application: manifest.application[0] }
}
