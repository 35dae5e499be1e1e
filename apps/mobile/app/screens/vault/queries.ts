import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import { type Album, getAlbum, getMediaTotals, type MediaTotals } from "@/core/vault/albumQueries"
import { type ItemCollection, type ItemCursor, listItems } from "@/core/vault/itemQueries"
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

/** The grid and the viewer share these pages, so an index means the same item in both. */
export function useItems(collection: ItemCollection): UseInfiniteQueryResult<VaultItem[]> {
  const vault = useVault()
  return useInfiniteQuery({
    queryKey: ["items", "pages", collection],
    queryFn: ({ pageParam }) => listItems(vault, collection, pageParam),
    initialPageParam: null as ItemCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  })
}

function flattenPages({ pages }: InfiniteData<{ items: VaultItem[] }>): VaultItem[] {
  return pages.flatMap((page) => page.items)
}
