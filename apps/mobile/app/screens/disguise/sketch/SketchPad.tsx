import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { type Sketch, sketchRecordType, sortSketches } from "@/core/disguise/sketches"

import type { TitleGestureProps } from "../components/TitleBar"
import { useStackOptions } from "../usePalette"
import { useRecords } from "../useRecords"
import { SketchEditor } from "./SketchEditor"
import { SketchGallery } from "./SketchGallery"

type SketchRouteParams = { Canvas: undefined; Gallery: undefined }

const Stack = createNativeStackNavigator<SketchRouteParams>()

/** Opens on the most recent sketch. */
export function SketchPad({ onTitleLongPress }: TitleGestureProps): ReactElement {
  const { t } = useTranslation()
  const screenOptions = useStackOptions()
  const sketches = useRecords(sketchRecordType)
  const sortedSketches = sortSketches(sketches.records)
  const [sketchId, setSketchId] = useState(
    () => sortedSketches[0]?.id ?? sketches.generateRecordId(),
  )

  function deleteSketch(sketch: Sketch): void {
    sketches.deleteRecords([sketch], t("disguise.sketch.deleted"))
    if (sketch.id === sketchId) setSketchId(sketches.generateRecordId())
  }

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Canvas">
        {({ navigation }: NativeStackScreenProps<SketchRouteParams, "Canvas">) => (
          <SketchEditor
            key={sketchId}
            sketches={sketches}
            sketchId={sketchId}
            onOpenGallery={() => navigation.navigate("Gallery")}
            onTitleLongPress={onTitleLongPress}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Gallery">
        {({ navigation }: NativeStackScreenProps<SketchRouteParams, "Gallery">) => (
          <SketchGallery
            sketches={sortedSketches}
            onDelete={deleteSketch}
            onOpen={(selectedId) => {
              setSketchId(selectedId ?? sketches.generateRecordId())
              navigation.popTo("Canvas")
            }}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  )
}
