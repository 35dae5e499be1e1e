import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ComponentProps, ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"

import { SystemIconButton, TOUCH_TARGET } from "./SystemButton"
import { SystemText } from "./SystemText"

/** Longer than the system's long press, so that a resting thumb does not trigger it. */
const LONG_PRESS_MS = 800

export interface TitleGestureProps {
  onTitleLongPress: () => void
}

interface TitleBarProps
  extends TitleGestureProps, Pick<ComponentProps<typeof SystemText>, "variant" | "color"> {
  title: string
  children?: ReactNode
}

/** The title gives no visual feedback, and a screen reader announces only a heading. */
export function TitleBar({
  title,
  variant = "largeTitle",
  color,
  onTitleLongPress,
  children,
}: TitleBarProps): ReactElement {
  return (
    <View style={[styles.bar, variant === "largeTitle" && styles.largeBar]}>
      <Pressable
        accessible={false}
        focusable={false}
        importantForAccessibility="no"
        delayLongPress={LONG_PRESS_MS}
        onLongPress={onTitleLongPress}
        style={styles.title}
      >
        <SystemText role="heading" variant={variant} color={color} numberOfLines={1}>
          {title}
        </SystemText>
      </Pressable>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

/** The bar of a disguise's second screen. */
export function BackBar({
  title,
  children,
}: {
  title?: string
  children?: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View style={styles.bar}>
      <SystemIconButton
        icon={ChevronLeft}
        label={t("common.back")}
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      {title !== undefined && (
        <SystemText role="heading" variant="title">
          {title}
        </SystemText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: 10 },
  largeBar: { paddingTop: 16, paddingBottom: 6 },
  title: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: 10,
    cursor: "auto",
    userSelect: "none",
  },
  back: { marginLeft: -6 },
  actions: { flexDirection: "row", marginLeft: "auto" },
})
