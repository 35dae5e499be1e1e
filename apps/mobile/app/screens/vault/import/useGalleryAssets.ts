import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from "@tanstack/react-query"
import { useEffect } from "react"

import { useServices } from "@/hooks/useSession"
import type { GalleryAsset } from "@/services/gallery"

export const GALLERY_QUERY_KEY = ["gallery"]

const FIRST_PAGE_SIZE = 120

/** The phone's photos and videos, reloaded whenever the gallery changes. */
export function useGalleryAssets(
  galleryAlbumId: string | undefined,
): UseInfiniteQueryResult<GalleryAsset[]> {
  const { gallery } = useServices()
  const queryClient = useQueryClient()
  useEffect(
    () =>
      gallery.subscribe(() => void queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY })),
    [gallery, queryClient],
  )

  return useInfiniteQuery({
    queryKey: [...GALLERY_QUERY_KEY, "assets", galleryAlbumId],
    queryFn: ({ pageParam: offset }) =>
      gallery.listAssets(offset, computePageSize(offset), galleryAlbumId),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < computePageSize(offset) ? null : offset + page.length,
    select: flattenPages,
  })
}

export function removeDuplicateAssets(assets: GalleryAsset[]): GalleryAsset[] {
  return [...new Map(assets.map((asset) => [asset.id, asset])).values()]
}

/** Pages double, so that Select all reaches the end of a large gallery in a few queries. */
function computePageSize(offset: number): number {
  return Math.max(FIRST_PAGE_SIZE, offset)
}

/** An asset that arrives between two queries shifts the offsets, and repeats an entry. */
function flattenPages({ pages }: InfiniteData<GalleryAsset[]>): GalleryAsset[] {
  return removeDuplicateAssets(pages.flat())
}
