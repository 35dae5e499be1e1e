import { useState } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"

import type { Selection } from "./useSelection"

const DIRECTION_THRESHOLD = 10

interface Drag {
  startIndex: number
  endIndex: number
  initialIds: ReadonlySet<string>
}

/**
 * A drag that starts sideways selects every cell from its first to its current one, or deselects
 * them if the first was selected. A drag that starts vertically scrolls.
 */
export function useDragSelection(
  entries: ({ id: string } | null)[],
  selection: Selection | undefined,
  getIndexAt: (point: { x: number; y: number }) => number,
): PanGesture {
  const [drag, setDrag] = useState<Drag | null>(null)

  function extendDrag(endIndex: number): void {
    const firstEntry = drag && entries[drag.startIndex]
    if (!firstEntry || endIndex < 0 || endIndex === drag.endIndex) return
    const { startIndex, initialIds } = drag
    const range = entries.slice(Math.min(startIndex, endIndex), Math.max(startIndex, endIndex) + 1)
    const ids = new Set(initialIds)
    for (const { id } of range.filter((entry) => entry !== null)) {
      if (initialIds.has(firstEntry.id)) ids.delete(id)
      else ids.add(id)
    }
    selection?.selectIds(ids)
    setDrag({ ...drag, endIndex })
  }

  return Gesture.Pan()
    .runOnJS(true)
    .enabled(selection?.isActive ?? false)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onBegin((point) => {
      if (selection)
        setDrag({ startIndex: getIndexAt(point), endIndex: -1, initialIds: selection.ids })
    })
    .onUpdate((point) => extendDrag(getIndexAt(point)))
}
