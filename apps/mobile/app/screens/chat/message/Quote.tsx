import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"

import { PrivateImage } from "@/components/PrivateImage"
import { Text } from "@/components/Text"
import type { Message } from "@/core/chat/types"
import { useBubbleColors } from "@/screens/attachments/bubble/bubbleContent"
import { useTheme } from "@/theme/context"

import { useConversation } from "../conversation/ConversationContext"
import { describeMessage, getAuthorName } from "../describeMessage"
import { chatColors } from "../palette"

interface QuoteProps {
  /** The reply, not the quoted message. */
  message: Message
  onLongPress: () => void
}

export function Quote({ message, onLongPress }: QuoteProps): ReactElement {
  const { t } = useTranslation()
  const { contactName, scrollToMessage } = useConversation()
  const colors = useBubbleColors(message)
  const { surface } = useTheme().colors
  const { quote, direction } = message
  const backgroundColor = direction === "out" ? chatColors.outgoingQuote : surface
  const thumbnailUri = quote?.attachment?.thumbnailUri

  return (
    <Pressable
      role={quote ? "button" : undefined}
      accessibilityHint={quote ? t("chat.message.showQuote") : undefined}
      onPress={() => quote && scrollToMessage(quote.sequence)}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.quote, { backgroundColor }, pressed && styles.pressed]}
    >
      <View style={[styles.bar, { backgroundColor: colors.accent }]} />
      <View style={styles.lines}>
        {quote && (
          <Text variant="small" numberOfLines={1} style={{ color: colors.accent }}>
            {getAuthorName(quote, contactName)}
          </Text>
        )}
        <Text variant="caption" numberOfLines={2} style={{ color: colors.primaryText }}>
          {quote ? describeMessage(quote) : t("chat.message.missingQuote")}
        </Text>
      </View>
      {thumbnailUri ? <PrivateImage uri={thumbnailUri} style={styles.thumbnail} /> : null}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: "row",
    marginHorizontal: 6,
    marginTop: 6,
    borderRadius: 14,
    overflow: "hidden",
  },
  pressed: { opacity: 0.7 },
  bar: { width: 3, marginLeft: 8, marginVertical: 8, borderRadius: 2 },
  lines: { flexGrow: 1, flexShrink: 1, paddingLeft: 8, paddingRight: 12, paddingVertical: 7 },
  thumbnail: { width: 48 },
})
