import { renderHook, waitFor } from "@testing-library/react-native"

import { generateKey } from "@/core/crypto/primitives"
import { createVaultFixture } from "@test/support/TestDevice"

import { useDecryptedFile } from "./useDecryptedFile"
import { UnlockedVaultContext } from "./useVault"

async function renderDecryptedFile() {
  const { vault, services } = await createVaultFixture()
  const key = generateKey(services.sodium)
  const storedFile = await vault.files.encryptBytes(Uint8Array.of(1, 2, 3), { key })
  const file = { ...storedFile, key, fileName: "video.mp4" }
  const wrapper = (props) => <UnlockedVaultContext value={vault} {...props} />
  const hook = renderHook(useDecryptedFile, { initialProps: file, wrapper })
  await waitFor(() => expect(hook.result.current.status).toBe("ready"))
  return { ...hook, file, fileSystem: services.fileSystem, uri: hook.result.current.uri }
}

describe("useDecryptedFile", () => {
  it("retains the temporary file when an equal key arrives in a new array", async () => {
    const { file, rerender, result, uri } = await renderDecryptedFile()

    rerender({ ...file, key: file.key.slice() })

    expect(result.current).toEqual({ status: "ready", uri })
  })

  it("deletes the temporary file on unmount", async () => {
    const { fileSystem, unmount, uri } = await renderDecryptedFile()

    unmount()

    await waitFor(async () => expect(await fileSystem.getFileSize(uri)).toBeNull())
  })
})
