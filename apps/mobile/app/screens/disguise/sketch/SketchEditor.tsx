import LayoutGrid from "lucide-react-native/icons/layout-grid"
import Redo2 from "lucide-react-native/icons/redo-2"
import Undo2 from "lucide-react-native/icons/undo-2"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"

import { fitPage, type Size, type Sketch } from "@/core/disguise/sketches"
import { useServices } from "@/hooks/useSession"

import { SystemIconButton } from "../components/SystemButton"
import { TitleBar, type TitleGestureProps } from "../components/TitleBar"
import type { RecordCollection } from "../useRecords"
import { getStrokeStyle, INITIAL_BRUSH } from "./brush"
import { SketchCanvas } from "./SketchCanvas"
import { SketchToolbar } from "./SketchToolbar"
import { useUndoHistory } from "./useUndoHistory"

interface SketchEditorProps extends TitleGestureProps {
  sketches: RecordCollection<Sketch>
  sketchId: string
  onOpenGallery: () => void
}

export function SketchEditor({
  sketches,
  sketchId,
  onOpenGallery,
  onTitleLongPress,
}: SketchEditorProps): ReactElement {
  const { t } = useTranslation()
  const { clock } = useServices()
  const [brush, setBrush] = useState(INITIAL_BRUSH)
  const [canvasSize, setCanvasSize] = useState<Size>(useWindowDimensions())
  const savedSketch = sketches.findRecord(sketchId)
  const pageSize = fitPage(savedSketch?.pageSize ?? canvasSize, canvasSize)
  const history = useUndoHistory(savedSketch?.strokes ?? [], (strokes) =>
    sketches.saveRecord({ id: sketchId, strokes, pageSize, updatedAt: clock.getCurrentTimeMs() }),
  )

  return (
    <>
      <TitleBar
        title={t("disguise.names.sketch")}
        variant="title"
        onTitleLongPress={onTitleLongPress}
      >
        <SystemIconButton
          icon={Undo2}
          label={t("common.undo")}
          color="primaryText"
          disabled={!history.canUndo}
          onPress={history.undoChange}
        />
        <SystemIconButton
          icon={Redo2}
          label={t("disguise.sketch.redo")}
          color="primaryText"
          disabled={!history.canRedo}
          onPress={history.redoChange}
        />
        <SystemIconButton
          icon={LayoutGrid}
          label={t("disguise.sketch.gallery")}
          color="primaryText"
          onPress={onOpenGallery}
        />
      </TitleBar>
      <SketchCanvas
        strokes={history.value}
        pageSize={pageSize}
        scale={pageSize.width / canvasSize.width}
        strokeStyle={getStrokeStyle(brush)}
        onStroke={(stroke) => history.applyChange((strokes) => [...strokes, stroke])}
        onResize={setCanvasSize}
      />
      <SketchToolbar
        brush={brush}
        onChange={setBrush}
        canClear={history.value.length > 0}
        onClear={() => history.applyChange(() => [])}
      />
    </>
  )
}
