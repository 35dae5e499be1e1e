import { Stack } from "@/navigators/stack"

import { AlbumCoverScreen } from "./AlbumCoverScreen"
import { AlbumScreen } from "./AlbumScreen"
import { GalleryPickerScreen } from "./GalleryPickerScreen"
import { TrashScreen } from "./TrashScreen"
import { ViewerScreen } from "./ViewerScreen"

/** iOS can go back from a swipe anywhere, which would take the sideways drag that selects cells. */
const GRID_OPTIONS = { fullScreenGestureEnabled: false }
const PICKER_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const
const VIEWER_OPTIONS = { animation: "fade", animationDuration: 200, gestureEnabled: false } as const

export const vaultRoutes = (
  <>
    <Stack.Screen name="Album" component={AlbumScreen} options={GRID_OPTIONS} />
    <Stack.Screen name="AlbumCover" component={AlbumCoverScreen} options={PICKER_OPTIONS} />
    <Stack.Screen name="GalleryPicker" component={GalleryPickerScreen} options={PICKER_OPTIONS} />
    <Stack.Screen name="Viewer" component={ViewerScreen} options={VIEWER_OPTIONS} />
    <Stack.Screen name="Trash" component={TrashScreen} options={GRID_OPTIONS} />
  </>
)
