import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query"

import { type Album, getAlbum, getMediaTotals, type MediaTotals } from "@/core/vault/albumQueries"
import { computeWindowOffset, getItemWindow, type ItemCollection } from "@/core/vault/itemQueries"
import type { VaultItem } from "@/core/vault/tables"
import { useVault } from "@/hooks/useVault"

export function useAlbum(albumId: string): UseQueryResult<Album | null> {
  const vault = useVault()
  return useQuery({
    queryKey: ["albums", "byId", albumId],
    queryFn: () => getAlbum(vault, albumId),
  })
}

export function useMediaTotals(): UseQueryResult<MediaTotals> {
  const vault = useVault()
  return useQuery({ queryKey: ["albums", "totals"], queryFn: () => getMediaTotals(vault) })
}

/**
 * Loads only the items near `centerIndex`, so a reload costs the same at any depth. The array ends
 * with the last of those, and holds null at each earlier index.
 */
export function useItems(
  collection: ItemCollection,
  centerIndex: number,
): UseQueryResult<(VaultItem | null)[]> {
  const vault = useVault()
  const requestedOffset = computeWindowOffset(centerIndex)
  return useQuery({
    queryKey: ["items", "window", collection, requestedOffset],
    async queryFn() {
      const { offset, items } = await getItemWindow(vault, collection, requestedOffset)
      return new Array<VaultItem | null>(offset).fill(null).concat(items)
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
  })
}
