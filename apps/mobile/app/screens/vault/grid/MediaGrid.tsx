import { FlashList, type FlashListRef } from "@shopify/flash-list"
import type { UseInfiniteQueryResult } from "@tanstack/react-query"
import { type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"

import { LoadErrorState } from "@/components/EmptyState"
import { useFloatingBarInset } from "@/components/layout/insets"
import { Skeleton } from "@/components/Skeleton"
import { useTheme } from "@/theme/context"

import { useDragSelection } from "./useDragSelection"
import type { Selection } from "./useSelection"

const MIN_COLUMN_COUNT = 3
const PREFERRED_CELL_WIDTH = 140
const SKELETON_CELL_COUNT = 12
const PREFETCH_SCREEN_COUNT = 3

interface MediaGridProps<Entry> {
  query: UseInfiniteQueryResult<Entry[]>
  selection?: Selection
  /** Scrolls with the cells. */
  header?: ReactElement | null
  emptyState?: ReactElement
  renderCell: (entry: Entry, index: number) => ReactElement
}

/** An edge-to-edge grid of square cells that loads its pages as it scrolls. */
export function MediaGrid<Entry extends { id: string }>({
  query,
  selection,
  header,
  emptyState,
  renderCell,
}: MediaGridProps<Entry>): ReactElement {
  const { width } = useWindowDimensions()
  const { spacing } = useTheme()
  const paddingBottom = useFloatingBarInset()
  const listRef = useRef<FlashListRef<Entry>>(null)
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(width / PREFERRED_CELL_WIDTH))
  const dragGesture = useDragSelection(query.data ?? [], selection, ({ x, y }) => {
    const list = listRef.current
    const gridY = list ? y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() : y
    const cellSize = width / columnCount
    const columnIndex = Math.min(Math.max(Math.floor(x / cellSize), 0), columnCount - 1)
    return Math.floor(gridY / cellSize) * columnCount + columnIndex
  })

  async function loadNextPage(): Promise<void> {
    // Starting a page during a reload would cancel the reload and keep stale pages.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false })
    await query.fetchNextPage({ cancelRefetch: false })
  }

  if (query.isPending) return <GridSkeleton />
  if (!query.data) return <LoadErrorState onRetry={query.refetch} />
  if (query.data.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.emptyContent, { paddingBottom }]}>
        {header}
        <View style={[styles.emptyContent, { paddingHorizontal: spacing.gutter }]}>
          {emptyState}
        </View>
      </ScrollView>
    )
  }
  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <FlashList
          ref={listRef}
          data={query.data}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderCell(item, index)}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={query.hasNextPage ? () => void loadNextPage() : undefined}
          onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
          contentContainerStyle={{ paddingBottom }}
        />
      </View>
    </GestureDetector>
  )
}

export function GridSkeleton(): ReactElement {
  const { t } = useTranslation()

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCell}>
          <Skeleton style={styles.skeletonPicture} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  skeleton: { flexDirection: "row", flexWrap: "wrap" },
  skeletonCell: { width: "33.33%", aspectRatio: 1, padding: 1 },
  skeletonPicture: { flex: 1, borderRadius: 0 },
})
