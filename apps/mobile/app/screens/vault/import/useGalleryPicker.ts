import type { UseInfiniteQueryResult } from "@tanstack/react-query"
import { useMemo, useState } from "react"

import { useAction } from "@/hooks/useAction"
import type { GalleryAsset } from "@/services/gallery"

import { removeDuplicateAssets, useGalleryAssets } from "./useGalleryAssets"
import { type Selection, useSelection } from "../grid/useSelection"

interface GalleryPicker {
  galleryAlbumId: string | undefined
  query: UseInfiniteQueryResult<GalleryAsset[]>
  selection: Selection
  /** Includes those chosen in other gallery albums. */
  selectedAssets: GalleryAsset[]
  isAllSelected: boolean
  selectAll: () => void
  loadNextPage: () => void
  changeGalleryAlbum: (galleryAlbumId: string | undefined) => void
}

export function useGalleryPicker(): GalleryPicker {
  const [galleryAlbumId, setGalleryAlbumId] = useState<string>()
  const [earlierAssets, setEarlierAssets] = useState<GalleryAsset[]>([])
  const query = useGalleryAssets(galleryAlbumId)
  const selection = useSelection(true)
  const knownAssets = useMemo(
    () => removeDuplicateAssets([...(query.data ?? []), ...earlierAssets]),
    [earlierAssets, query.data],
  )
  const isSelected = ({ id }: GalleryAsset): boolean => selection.ids.has(id)
  const selectedAssets = knownAssets.filter(isSelected)

  const { run: selectAll } = useAction(async () => {
    let result = query
    while (result.hasNextPage) result = await result.fetchNextPage({ throwOnError: true })
    selection.selectIds([...selectedAssets, ...(result.data ?? [])].map(({ id }) => id))
  })

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage) return
    // Starting a page during a reload would cancel the reload and keep stale pages.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false })
    await query.fetchNextPage({ cancelRefetch: false })
  }

  function changeGalleryAlbum(nextAlbumId: string | undefined): void {
    setEarlierAssets(selectedAssets)
    setGalleryAlbumId(nextAlbumId)
  }

  const isAllSelected = !query.hasNextPage && (query.data ?? []).every(isSelected)
  return {
    galleryAlbumId,
    query,
    selection,
    selectedAssets,
    isAllSelected,
    selectAll,
    loadNextPage: () => void loadNextPage(),
    changeGalleryAlbum,
  }
}
