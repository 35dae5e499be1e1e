import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactElement, ReactNode } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable"

import type { Palette } from "../palette"
import { usePalette, usePaletteStyles } from "../usePalette"

const DELETE_DISTANCE = 110

interface SwipeToDeleteProps {
  recordId: string
  style: StyleProp<ViewStyle>
  onDelete: () => void
  children: ReactNode
}

/** A shortcut for a list row. The row's editor has the same action as a button. */
export function SwipeToDelete({
  recordId,
  style,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const palette = usePalette()

  return (
    <Swipeable
      // A recycled row must not inherit the offset of the one that was swiped away.
      key={recordId}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableOpen={onDelete}
      containerStyle={style}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.action}>
          <Trash2 color={palette.background} size={22} />
        </View>
      )}
    >
      {children}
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
