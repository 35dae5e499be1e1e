import NetInfo from "@react-native-community/netinfo"
import { fetch } from "expo/fetch"
import { File } from "expo-file-system"
import { io } from "socket.io-client"

import type { Network } from "@/services/network"

// By default NetInfo probes a Google address on iOS, and the app contacts no third party unasked.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const nativeNetwork: Network = {
  fetch: (url, init) => fetch(url, init),

  async uploadFile({ url, fileUri, headers, signal, onProgress }) {
    const file = new File(fileUri)
    // The iOS upload task crashes the app when its file is missing.
    if (!file.exists) throw new Error("fileUri names no file")
    const task = file.createUploadTask(url, {
      httpMethod: "PUT",
      // A background session would go on sending after the vault has locked.
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(Number(bytesSent)),
    })
    try {
      return await task.uploadAsync()
    } finally {
      task.release()
    }
  },

  createSocket: (url, options) => io(url, options),

  subscribe(listener) {
    // NetInfo also reports its current state at once, and changes of signal strength.
    let wasOnline = true
    return NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false
      if (isOnline !== wasOnline) listener(isOnline)
      wasOnline = isOnline
    })
  },
}
