import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { ItemThumbnail } from "@/components/media/ItemThumbnail"
import { computeWindowOffset, type ItemCollection } from "@/core/vault/itemQueries"
import type { VaultItem } from "@/core/vault/tables"
import { computeRemainingDays } from "@/core/vault/trash"
import { useNow } from "@/hooks/useNow"
import { formatLongDate } from "@/i18n/formatDate"

import { useItems } from "../queries"
import { MediaCell } from "./MediaCell"
import { MediaGrid } from "./MediaGrid"
import type { Selection } from "./useSelection"

interface ItemGridProps {
  collection: ItemCollection
  selection?: Selection
  header?: ReactElement | null
  emptyState?: ReactElement
  onOpen?: (item: VaultItem, index: number) => void
}

export function ItemGrid({ collection, onOpen, ...gridProps }: ItemGridProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const [centerIndex, setCenterIndex] = useState(0)
  const query = useItems(collection, centerIndex)

  function moveWindow(index: number): void {
    // Scrolling inside one window must not render the cells again.
    if (computeWindowOffset(index) !== computeWindowOffset(centerIndex)) setCenterIndex(index)
  }

  function getBadge({ deletedAt, mime }: VaultItem): string | undefined {
    if (deletedAt === null) return mime === "image/gif" ? t("vault.gifBadge") : undefined
    return t("vault.trash.remainingDays", { count: computeRemainingDays(deletedAt, nowMs) })
  }

  function renderCell(item: VaultItem, index: number): ReactElement {
    return (
      <MediaCell
        media={item}
        label={`${item.fileName}, ${formatLongDate(item.takenAt, nowMs)}`}
        badge={getBadge(item)}
        selection={gridProps.selection}
        onOpen={onOpen && (() => onOpen(item, index))}
      >
        <ItemThumbnail fileId={item.thumbnailFileId} style={StyleSheet.absoluteFill} />
      </MediaCell>
    )
  }

  return (
    <MediaGrid query={query} renderCell={renderCell} onViewportChange={moveWindow} {...gridProps} />
  )
}
