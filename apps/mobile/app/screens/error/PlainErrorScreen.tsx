import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Button, StyleSheet, Text, View } from "react-native"

import { fixedColors } from "@/theme/palette"

/** Built from the platform's own font and button, so that it fits under any disguise. */
export function PlainErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation()

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Text role="heading" style={styles.title}>
        {t("common.crashed.title")}
      </Text>
      <Button title={t("common.retry")} onPress={onRetry} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    backgroundColor: fixedColors.mediaBackground,
  },
  title: { fontSize: 18, color: fixedColors.onMedia },
})
