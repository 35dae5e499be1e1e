import Signature from "lucide-react-native/icons/signature"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { createStore, useStore } from "zustand"

import {
  extendPath,
  finishPath,
  type OpenPath,
  type Size,
  startPath,
  type Stroke,
} from "@/core/disguise/sketches"

import type { StrokeStyle } from "./brush"
import { StrokeLayer } from "./StrokeLayer"
import { SystemEmptyState } from "../components/SystemEmptyState"

interface SketchCanvasProps {
  strokes: Stroke[]
  pageSize: Size
  /** Page units per point on the screen. */
  scale: number
  strokeStyle: StrokeStyle
  onStroke: (stroke: Stroke) => void
  onResize: (size: Size) => void
}

export function SketchCanvas({
  strokes,
  pageSize,
  scale,
  strokeStyle,
  onStroke,
  onResize,
}: SketchCanvasProps): ReactElement {
  const { t } = useTranslation()
  // Touch samples arrive faster than renders, so the handlers read the path from a store.
  const [pathStore] = useState(() => createStore<OpenPath | null>(() => null))
  const openPath = useStore(pathStore)

  const gesture = Gesture.Pan()
    .withTestId("sketch-gesture")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => pathStore.setState(startPath({ x: x * scale, y: y * scale }), true))
    .onUpdate(({ x, y }) =>
      pathStore.setState((path) => path && extendPath(path, { x: x * scale, y: y * scale }), true),
    )
    .onFinalize(() => {
      const path = pathStore.getState()
      if (path) onStroke({ ...strokeStyle, path: finishPath(path) })
      pathStore.setState(null, true)
    })

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("disguise.sketch.canvas")}
        onLayout={({ nativeEvent: { layout } }) =>
          onResize({ width: layout.width, height: layout.height })
        }
        style={styles.canvas}
      >
        {strokes.length === 0 && !openPath && (
          <SystemEmptyState
            icon={Signature}
            title={t("disguise.sketch.blank.title")}
            message={t("disguise.sketch.blank.message")}
          />
        )}
        <StrokeLayer pageSize={pageSize} strokes={strokes} />
        {openPath && (
          <StrokeLayer
            pageSize={pageSize}
            strokes={[{ ...strokeStyle, path: finishPath(openPath) }]}
          />
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  canvas: { flex: 1, minHeight: 80, overflow: "hidden", pointerEvents: "box-only" },
})
