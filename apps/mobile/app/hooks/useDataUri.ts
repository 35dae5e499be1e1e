import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query"

import { encodeDataUri } from "@/core/crypto/primitives"
import type { FileReference } from "@/core/storage/FileStore"

import { useVault } from "./useVault"

/** Decrypts an image into memory. It stays cached for `cacheMs` after its last use. */
export function useDataUri(
  file: FileReference | null,
  mime: string,
  cacheMs = 0,
): UseQueryResult<string> {
  const { files, services } = useVault()

  return useQuery({
    queryKey: ["dataUri", file?.fileId],
    queryFn: file
      ? async ({ signal }) =>
          encodeDataUri(services.sodium, await files.decryptBytes(file, { signal }), mime)
      : skipToken,
    gcTime: cacheMs,
  })
}
