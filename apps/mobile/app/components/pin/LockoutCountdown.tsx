import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet, View } from "react-native"

import type { Lockout } from "@/core/auth/PinThrottle"
import { SECOND_MS } from "@/core/units"
import { formatDuration } from "@/i18n/formatQuantity"
import { useTheme } from "@/theme/context"

import { ProgressRing } from "../ProgressRing"
import { Text } from "../Text"
import { describeLockout } from "./describePinRefusal"

interface LockoutCountdownProps {
  lockout: Lockout
  isCompact: boolean
}

export function LockoutCountdown({ lockout, isCompact }: LockoutCountdownProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { remainingMs, durationMs } = lockout
  const remainingSec = Math.ceil(remainingMs / SECOND_MS)
  useEffect(() => AccessibilityInfo.announceForAccessibility(t("unlock.lockout.title")), [t])

  return (
    <>
      <View role="timer" style={!isCompact && styles.ring}>
        <ProgressRing
          fraction={remainingMs / durationMs}
          size={isCompact ? 68 : 104}
          color={colors.danger}
        >
          <Text variant={isCompact ? "code" : "digits"} allowFontScaling={false}>
            {formatDuration(remainingSec)}
          </Text>
        </ProgressRing>
      </View>
      <Text role="heading" variant="title" isCentered>
        {t("unlock.lockout.title")}
      </Text>
      <Text color="secondaryText" isCentered>
        {describeLockout(lockout)}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({ ring: { marginBottom: 12 } })
