import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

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
    <>
      {value !== undefined && (
        <Text color="secondaryText" style={styles.value}>
          {value}
        </Text>
      )}
      {props.onPress && !props.isDestructive && (
        <ChevronRight color={colors.secondaryText} size={18} />
      )}
    </>
  )

  return <RowLayout accessory={accessory} {...props} />
}

const styles = StyleSheet.create({ value: { maxWidth: "45%", textAlign: "right" } })
