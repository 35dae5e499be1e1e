import Check from "lucide-react-native/icons/check"
import Play from "lucide-react-native/icons/play"
import type { ReactElement, ReactNode } from "react"
import { Pressable, StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import { formatDuration } from "@/i18n/formatQuantity"
import type { MediaKind } from "@/services/gallery"
import { fixedColors } from "@/theme/palette"
import { darkTheme } from "@/theme/theme"

import type { Selection } from "./useSelection"

const LONG_PRESS_MS = 350

interface MediaCellProps {
  media: { id: string; kind: MediaKind; durationSec: number | null }
  label: string
  /** Shown in the top corner. */
  badge?: string
  selection?: Selection
  /** Without it, a tap selects. */
  onOpen?: () => void
  /** The thumbnail. */
  children: ReactNode
}

export function MediaCell({
  media,
  label,
  badge,
  selection,
  onOpen,
  children,
}: MediaCellProps): ReactElement {
  const isSelecting = selection?.isActive ?? false
  const isSelected = selection?.ids.has(media.id) ?? false
  const duration = media.durationSec === null ? undefined : formatDuration(media.durationSec)
  const toggleSelected = (): void => selection?.toggleId(media.id)

  return (
    <Pressable
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={[label, duration, badge].filter(Boolean).join(", ")}
      delayLongPress={LONG_PRESS_MS}
      onPress={onOpen && !isSelecting ? onOpen : toggleSelected}
      onLongPress={toggleSelected}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.picture, isSelected && styles.selectedPicture]}>
        {children}
        {badge !== undefined && (
          <View style={[styles.pill, styles.badge]}>
            <PillText>{badge}</PillText>
          </View>
        )}
        {media.kind === "video" && (
          <View style={[styles.pill, styles.duration]}>
            <Play color={fixedColors.onMedia} fill={fixedColors.onMedia} size={10} />
            {duration !== undefined && <PillText>{duration}</PillText>}
          </View>
        )}
        {isSelecting && (
          <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
            {isSelected && <Check color={colors.onAction} size={14} strokeWidth={3} />}
          </View>
        )}
      </View>
    </Pressable>
  )
}

function PillText({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" maxFontSizeMultiplier={1.3} style={styles.pillText}>
      {children}
    </Text>
  )
}

// Everything here is drawn over a picture, so it is the same in both themes.
const { colors, radius, spacing } = darkTheme

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, padding: 1 },
  pressed: { opacity: 0.75 },
  picture: { flex: 1, overflow: "hidden" },
  selectedPicture: { margin: spacing.sm, borderRadius: radius.tile },
  pill: {
    position: "absolute",
    left: 6,
    minHeight: 20,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.mediaScrim,
  },
  badge: { top: 7 },
  duration: { bottom: 6 },
  pillText: { color: fixedColors.onMedia },
  indicator: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 23,
    height: 23,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: fixedColors.onMedia,
    boxShadow: `0 0 3px ${fixedColors.mediaScrim}`,
  },
  selectedIndicator: { borderColor: colors.action, backgroundColor: colors.action },
})
