import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactElement, type ReactNode, useState } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable"

import type { Palette } from "../palette"
import { usePalette, usePaletteStyles } from "../usePalette"

const DELETE_DISTANCE = 110

interface SwipeToDeleteProps {
  style: StyleProp<ViewStyle>
  onDelete: () => void
  onPress: () => void
  /** `handlePress` calls `onPress` unless the row is sliding away. */
  children: (handlePress: () => void) => ReactNode
}

/** Needs its record's id as `key`, or a recycled row keeps the offset of a deleted one. */
export function SwipeToDelete({
  style,
  onDelete,
  onPress,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const palette = usePalette()
  const [isSwiping, setSwiping] = useState(false)

  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillClose={() => setSwiping(false)}
      onSwipeableOpen={onDelete}
      containerStyle={style}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.action}>
          <Trash2 color={palette.background} size={22} />
        </View>
      )}
    >
      {children(() => {
        if (!isSwiping) onPress()
      })}
    </Swipeable>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { backgroundColor: palette.surface },
    action: {
      flex: 1,
      alignItems: "flex-end",
      justifyContent: "center",
      paddingRight: 22,
      backgroundColor: palette.danger,
    },
  })
