import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { usePalette } from "../usePalette"
import { SystemText } from "./SystemText"

interface SystemEmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
}

export function SystemEmptyState({
  icon: Icon,
  title,
  message,
}: SystemEmptyStateProps): ReactElement {
  const palette = usePalette()

  return (
    <View style={styles.container}>
      <Icon color={palette.secondaryText} size={52} strokeWidth={1.2} />
      <SystemText variant="title" style={styles.title}>
        {title}
      </SystemText>
      <SystemText variant="subhead" color="secondaryText" style={styles.message}>
        {message}
      </SystemText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 32,
    paddingBottom: 56,
  },
  title: { marginTop: 14, textAlign: "center" },
  message: { marginTop: 4, textAlign: "center" },
})
