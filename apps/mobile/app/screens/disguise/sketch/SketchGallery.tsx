import { FlashList } from "@shopify/flash-list"
import Images from "lucide-react-native/icons/images"
import Plus from "lucide-react-native/icons/plus"
import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { useFloatingBarInset } from "@/components/layout/insets"
import type { Sketch } from "@/core/disguise/sketches"
import { useNow } from "@/hooks/useNow"
import { formatDateTime } from "@/i18n/formatDate"

import { FloatingButton } from "../components/FloatingButton"
import { SystemIconButton, SystemPressable } from "../components/SystemButton"
import { SystemEmptyState } from "../components/SystemEmptyState"
import { SystemText } from "../components/SystemText"
import { BackBar } from "../components/TitleBar"
import type { Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"
import { StrokeLayer } from "./StrokeLayer"

interface SketchGalleryProps {
  sketches: Sketch[]
  /** A null `sketchId` starts a new sketch. */
  onOpen: (sketchId: string | null) => void
  onDelete: (sketch: Sketch) => void
}

export function SketchGallery({ sketches, onOpen, onDelete }: SketchGalleryProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const paddingBottom = useFloatingBarInset()

  return (
    <>
      <BackBar title={t("disguise.sketch.gallery")} />
      {sketches.length === 0 ? (
        <SystemEmptyState
          icon={Images}
          title={t("disguise.sketch.empty.title")}
          message={t("disguise.sketch.empty.message")}
        />
      ) : (
        <FlashList
          data={sketches}
          numColumns={2}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 10, paddingBottom }}
          renderItem={({ item: sketch }) => (
            <SketchCard
              sketch={sketch}
              time={formatDateTime(sketch.updatedAt, nowMs)}
              onPress={() => onOpen(sketch.id)}
              onDelete={() => onDelete(sketch)}
            />
          )}
        />
      )}
      <FloatingButton
        icon={Plus}
        label={t("disguise.sketch.create")}
        onPress={() => onOpen(null)}
      />
    </>
  )
}

interface SketchCardProps {
  sketch: Sketch
  time: string
  onPress: () => void
  onDelete: () => void
}

function SketchCard({ sketch, time, onPress, onDelete }: SketchCardProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const { t } = useTranslation()

  return (
    <View style={styles.card}>
      <SystemPressable
        aria-label={t("disguise.sketch.thumbnail", { time })}
        onPress={onPress}
        style={styles.thumbnail}
      >
        <StrokeLayer strokes={sketch.strokes} pageSize={sketch.pageSize} />
      </SystemPressable>
      <View style={styles.footer}>
        <SystemText variant="caption" color="secondaryText" style={styles.time}>
          {time}
        </SystemText>
        <SystemIconButton
          icon={Trash2}
          label={t("disguise.sketch.delete")}
          color="secondaryText"
          onPress={onDelete}
        />
      </View>
    </View>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      margin: 6,
      overflow: "hidden",
      borderRadius: 14,
      borderWidth: 1,
      borderColor: palette.fill,
    },
    thumbnail: { aspectRatio: 0.75 },
    footer: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 12,
      backgroundColor: palette.surface,
    },
    time: { flex: 1 },
  })
