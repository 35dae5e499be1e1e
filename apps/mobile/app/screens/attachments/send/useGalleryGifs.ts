import { useInfiniteQuery, useQuery } from "@tanstack/react-query"
import { useEffect } from "react"

import { listGalleryGifs } from "@/core/attachments/draftSources"
import { requestGalleryAccess } from "@/core/vault/galleryAccess"
import { useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"
import type { GalleryAccess, GalleryAsset } from "@/services/gallery"

export interface GalleryGifs {
  assets: GalleryAsset[]
  access: GalleryAccess | undefined
  isLoading: boolean
  hasFailed: boolean
  reloadGifs: () => unknown
  extendAccess: () => void
}

/** Asks for gallery access, then lists the gallery's GIFs as a scan finds them. */
export function useGalleryGifs(): GalleryGifs {
  const vault = useVault()
  const access = useQuery({ queryKey: ["gifAccess"], queryFn: () => requestGalleryAccess(vault) })
  const { data, hasNextPage, fetchNextPage, isFetching, isLoading, isError, refetch } =
    useInfiniteQuery({
      queryKey: ["galleryGifs"],
      queryFn: ({ pageParam, signal }) => listGalleryGifs(vault, pageParam, signal),
      initialPageParam: 0,
      getNextPageParam: ({ nextOffset }) => nextOffset,
      enabled: access.isSuccess && access.data !== "denied",
    })
  const extension = useAction(async () => {
    await vault.autoLock.runWithSystemUi(() => vault.services.gallery.extendAccess())
    await refetch()
  })

  // GIFs are rare in a gallery, so a page seldom fills the screen enough to be scrolled.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage()
  }, [data, fetchNextPage, hasNextPage, isError, isFetching])

  return {
    assets: data?.pages.flatMap(({ assets }) => assets) ?? [],
    access: access.data,
    isLoading: access.isPending || isLoading,
    hasFailed: access.isError || isError,
    reloadGifs: access.isError ? access.refetch : refetch,
    extendAccess: () => extension.run(),
  }
}
