import { FlashList, type FlashListRef } from "@shopify/flash-list"
import type { UseQueryResult } from "@tanstack/react-query"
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
  /** An entry that is not loaded is null. */
  query: UseQueryResult<(Entry | null)[]>
  selection?: Selection
  /** Scrolls with the cells. */
  header?: ReactElement | null
  emptyState?: ReactElement
  renderCell: (entry: Entry, index: number) => ReactElement
  /** Receives the index of the middle visible entry. */
  onViewportChange?: (centerIndex: number) => void
  onEndReached?: () => void
}

/** An edge-to-edge grid of square cells. */
export function MediaGrid<Entry extends { id: string }>({
  query,
  selection,
  header,
  emptyState,
  renderCell,
  onViewportChange,
  onEndReached,
}: MediaGridProps<Entry>): ReactElement {
  const { width } = useWindowDimensions()
  const { spacing } = useTheme()
  const paddingBottom = useFloatingBarInset()
  const listRef = useRef<FlashListRef<Entry | null>>(null)
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(width / PREFERRED_CELL_WIDTH))
  const dragGesture = useDragSelection(query.data ?? [], selection, ({ x, y }) => {
    const list = listRef.current
    const gridY = list ? y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() : y
    const cellSize = width / columnCount
    const columnIndex = Math.min(Math.max(Math.floor(x / cellSize), 0), columnCount - 1)
    return Math.floor(gridY / cellSize) * columnCount + columnIndex
  })

  function reportCenterIndex(): void {
    const range = listRef.current?.computeVisibleIndices()
    if (range) onViewportChange?.(Math.floor((range.startIndex + range.endIndex) / 2))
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
          keyExtractor={(entry, index) => entry?.id ?? String(index)}
          renderItem={({ item, index }) => (item ? renderCell(item, index) : <SkeletonCell />)}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={reportCenterIndex}
          onScroll={reportCenterIndex}
          onEndReached={onEndReached}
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
        <View key={index} style={styles.skeletonColumn}>
          <SkeletonCell />
        </View>
      ))}
    </View>
  )
}

function SkeletonCell(): ReactElement {
  return (
    <View style={styles.skeletonCell}>
      <Skeleton style={styles.skeletonPicture} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  skeleton: { flexDirection: "row", flexWrap: "wrap" },
  skeletonColumn: { width: "33.33%" },
  skeletonCell: { aspectRatio: 1, padding: 1 },
  skeletonPicture: { flex: 1, borderRadius: 0 },
})
