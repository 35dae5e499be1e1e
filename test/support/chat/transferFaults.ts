import { waitUntil } from "../waitUntil"
import type { ChatDevice } from "./ChatDevice"

/** Fails every range request from `startByte` on, until `restoreNetwork` is called. */
export function failDownloads({ services: { network } }: ChatDevice, startByte = 0) {
  const fetchResponse = network.fetch.bind(network)
  let failureCount = 0
  const fetchSpy = jest.spyOn(network, "fetch").mockImplementation(async (url, init) => {
    const { range = "" } = init.headers as Record<string, string | undefined>
    const isCut = Number(/\d+/.exec(range)?.[0]) >= startByte
    if (!isCut) return fetchResponse(url, init)
    failureCount++
    throw new TypeError("Network request failed")
  })
  return {
    waitForFailure: () => waitUntil(() => expect(failureCount).toBeGreaterThan(0)),
    restoreNetwork: () => fetchSpy.mockRestore(),
  }
}

/** Makes the next upload report `sentBytes` and then hang. Resolves with its abort signal. */
export function stallNextUpload({ services }: ChatDevice, sentBytes = 0): Promise<AbortSignal> {
  return new Promise((resolve) => {
    jest.spyOn(services.network, "uploadFile").mockImplementationOnce(({ signal, onProgress }) => {
      onProgress(sentBytes)
      resolve(signal)
      return new Promise((_resolve, reject) => signal.addEventListener("abort", reject))
    })
  })
}
