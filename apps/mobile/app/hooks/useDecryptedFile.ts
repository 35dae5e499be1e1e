import { useEffect, useEffectEvent, useState } from "react"

import { runInBackground } from "@/core/session/backgroundTask"
import type { FileReference } from "@/core/storage/FileStore"
import { computeMissingBytes } from "@/core/storage/freeSpace"
import type { TemporaryFile } from "@/core/storage/temporaryFiles"

import { useVault } from "./useVault"

export interface EncryptedMediaFile extends FileReference {
  /** Its extension tells the player the format. */
  fileName: string
  sizeBytes: number
}

type DecryptionState =
  | { status: "decrypting"; percent: number }
  | { status: "ready"; uri: string }
  | { status: "noSpace"; missingBytes: number }
  | { status: "failed" }

const INITIAL_STATE: DecryptionState = { status: "decrypting", percent: 0 }

/** Decrypts a file into a temporary one, which is deleted when the component unmounts. */
export function useDecryptedFile({
  fileId,
  key,
  fileName,
  sizeBytes,
}: EncryptedMediaFile): DecryptionState {
  const vault = useVault()
  const [state, setState] = useState(INITIAL_STATE)
  // Each reload of a message holds the same key in a new array, which must not restart playback.
  const getKey = useEffectEvent(() => key)

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller
    const reference = { fileId, key: getKey() }
    let percent = 0

    function publishState(nextState: DecryptionState): void {
      if (!signal.aborted) setState(nextState)
    }

    function reportProgress(byteCount: number): void {
      const previousPercent = percent
      percent = Math.floor((100 * byteCount) / sizeBytes)
      if (percent > previousPercent) publishState({ status: "decrypting", percent })
    }

    async function decryptFile(): Promise<TemporaryFile | void> {
      const missingBytes = await computeMissingBytes(vault.services.fileSystem, sizeBytes)
      if (missingBytes > 0) return publishState({ status: "noSpace", missingBytes })
      const options = { signal, onProgress: reportProgress }
      const file = await vault.files.decryptToTemporaryFile(reference, fileName, options)
      publishState({ status: "ready", uri: file.uri })
      return file
    }

    const decryption = decryptFile().catch(() => publishState({ status: "failed" }))
    return () => {
      controller.abort()
      setState(INITIAL_STATE)
      runInBackground(
        vault,
        decryption.then((file) => file?.deleteFile()),
      )
    }
  }, [fileId, fileName, sizeBytes, vault])

  return state
}
