import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication"
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store"
import { Platform } from "react-native"
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain"

import type { BiometricKind, BiometricRefusal, Biometrics } from "@/services/biometrics"

const ENTRY_NAME = "biometric-unlock"
const SECURE_STORE_OPTIONS = { keychainService: ENTRY_NAME, requireAuthentication: true }
const IS_IOS = Platform.OS === "ios"

/** In order of preference: face unlock on most Android phones is too weak to protect a key. */
const SENSOR_KINDS: [AuthenticationType, BiometricKind][] = [
  [AuthenticationType.FINGERPRINT, IS_IOS ? "touchId" : "fingerprint"],
  [AuthenticationType.IRIS, "iris"],
  [AuthenticationType.FACIAL_RECOGNITION, IS_IOS ? "faceId" : "face"],
]

type BiometricEntry = Omit<Biometrics, "getSensor">

const iosEntry: BiometricEntry = {
  async storeSecret(secret, promptTitle) {
    // A keychain write shows no prompt of its own.
    const result = await authenticateAsync({
      promptMessage: promptTitle,
      disableDeviceFallback: true,
      fallbackLabel: "",
    })
    if (!result.success)
      return { status: result.error.endsWith("_cancel") ? "cancelled" : "failed" }

    await setGenericPassword(ENTRY_NAME, secret, {
      service: ENTRY_NAME,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    })
    return { status: "stored" }
  },

  async readSecret(promptTitle) {
    try {
      const credentials = await getGenericPassword({
        service: ENTRY_NAME,
        authenticationPrompt: { title: promptTitle },
      })
      return credentials ? { status: "read", secret: credentials.password } : { status: "missing" }
    } catch (error) {
      return convertKeychainError(error)
    }
  },

  async deleteSecret() {
    await resetGenericPassword({ service: ENTRY_NAME })
  },
}

/** react-native-keychain's Android key also accepts the passcode, and survives a new fingerprint. */
const androidEntry: BiometricEntry = {
  async storeSecret(secret, authenticationPrompt) {
    try {
      await setItemAsync(ENTRY_NAME, secret, { ...SECURE_STORE_OPTIONS, authenticationPrompt })
      return { status: "stored" }
    } catch (error) {
      return convertSecureStoreError(error)
    }
  },

  async readSecret(authenticationPrompt) {
    try {
      const options = { ...SECURE_STORE_OPTIONS, authenticationPrompt }
      const secret = await getItemAsync(ENTRY_NAME, options)
      return secret === null ? { status: "missing" } : { status: "read", secret }
    } catch (error) {
      return convertSecureStoreError(error)
    }
  },

  deleteSecret: () => deleteItemAsync(ENTRY_NAME, SECURE_STORE_OPTIONS),
}

export const nativeBiometrics: Biometrics = {
  ...(IS_IOS ? iosEntry : androidEntry),

  async getSensor() {
    const types = await supportedAuthenticationTypesAsync()
    const kind = SENSOR_KINDS.find(([type]) => types.includes(type))?.[1]
    if (!kind) return null
    return { kind, isEnrolled: (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG }
  },
}

function convertKeychainError(error: unknown): BiometricRefusal {
  const isCancelled =
    error instanceof Error && "code" in error && error.code === ERROR_CODE.AUTH_CANCELED
  return { status: isCancelled ? "cancelled" : "failed" }
}

/** expo-secure-store gives every prompt error the same code, so only the message differs. */
function convertSecureStoreError(error: unknown): BiometricRefusal {
  const isCancelled = error instanceof Error && error.message.includes("User canceled")
  return { status: isCancelled ? "cancelled" : "failed" }
}
