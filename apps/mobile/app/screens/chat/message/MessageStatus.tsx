import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import Clock from "lucide-react-native/icons/clock-3"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View, type ViewProps } from "react-native"

import { Text } from "@/components/Text"
import type { Message, MessageState } from "@/core/chat/types"
import { formatTime } from "@/i18n/formatDate"
import { useBubbleColors } from "@/screens/attachments/bubble/bubbleContent"
import { fixedColors } from "@/theme/palette"

import { chatColors } from "../palette"

const TICK_ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, failed: TriangleAlert }

interface MessageStatusProps extends ViewProps {
  message: Message
  isOverMedia?: boolean
}

/** The time, the edit mark and, for an outgoing message, the delivery state. */
export function MessageStatus({
  message,
  isOverMedia,
  style,
  ...viewProps
}: MessageStatusProps): ReactElement {
  const { t } = useTranslation()
  const { secondaryText } = useBubbleColors(message)
  const color = isOverMedia ? fixedColors.onMedia : secondaryText
  const { deletedForAll, direction, editedAt, sentAt, state } = message
  const time = formatTime(sentAt)

  return (
    <View style={[styles.status, isOverMedia && styles.overMedia, style]} {...viewProps}>
      <Text maxFontSizeMultiplier={1.4} style={[styles.time, { color }]}>
        {editedAt === null || deletedForAll ? time : `${t("chat.message.edited")} ${time}`}
      </Text>
      {direction === "out" && !deletedForAll && <StateTick state={state} color={color} />}
    </View>
  )
}

/** Each state has its own shape: `read` is the only filled one. */
function StateTick({ state, color }: { state: MessageState; color: string }): ReactElement {
  if (state === "read") {
    return (
      <View style={styles.readTick}>
        <CheckCheck color={chatColors.onReadTick} size={11} strokeWidth={3} />
      </View>
    )
  }
  const Icon = TICK_ICONS[state]
  return <Icon color={color} size={15} />
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: 4 },
  overMedia: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: fixedColors.mediaScrim,
  },
  time: { fontSize: 11, lineHeight: 16 },
  readTick: { padding: 2, borderRadius: 8, backgroundColor: chatColors.readTick },
})
