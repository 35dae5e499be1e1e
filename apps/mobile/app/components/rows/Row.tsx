import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { useTheme } from "@/theme/context"

import { Text } from "../Text"
import { type RowContentProps, RowLayout } from "./RowLayout"

interface RowProps extends RowContentProps {
  value?: string
  onPress?: () => void
}

/** Shows a value, leads somewhere, or both. */
export function Row({ value, ...props }: RowProps): ReactElement {
  const { colors } = useTheme()
  const accessory = (
    <View style={styles.accessory}>
      {value !== undefined && (
        <Text color="secondaryText" style={styles.value}>
          {value}
        </Text>
      )}
      {props.onPress && !props.isDestructive && (
        <ChevronRight color={colors.secondaryText} size={18} />
      )}
    </View>
  )

  return <RowLayout accessory={accessory} {...props} />
}

const styles = StyleSheet.create({
  accessory: { maxWidth: "58%", flexDirection: "row", alignItems: "center", gap: 4 },
  value: { flexShrink: 1, textAlign: "right" },
})
