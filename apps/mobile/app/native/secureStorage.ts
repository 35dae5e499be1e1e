import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"

import type { SecureStorage } from "@/services/secureStorage"

export const nativeSecureStorage: SecureStorage = {
  async getItem(name) {
    const credentials = await getGenericPassword({ service: name })
    return credentials ? credentials.password : null
  },

  async setItem(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!result) throw new Error(`The keychain refused to store name=${name}`)
  },

  async deleteItem(name) {
    await resetGenericPassword({ service: name })
  },
}
