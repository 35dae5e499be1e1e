import Ban from "lucide-react-native/icons/ban"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import type { Message } from "@/core/chat/types"
import { useBubbleColors } from "@/screens/attachments/bubble/bubbleContent"

import { splitLinks } from "./splitLinks"
import { useConversation } from "../conversation/ConversationContext"

/** Up to three emoji, each with its modifiers and joined parts. */
const FEW_EMOJI_PATTERN =
  /^(?:\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|\u200D\p{Extended_Pictographic})*){1,3}$/u

interface MessageTextProps {
  message: Message
  onLongPress: () => void
}

/** A message's text or caption, or the note that it was deleted. */
export function MessageText({ message, onLongPress }: MessageTextProps): ReactElement {
  const { t } = useTranslation()
  const { openLink } = useConversation()
  const colors = useBubbleColors(message)
  const body = message.body ?? ""

  if (message.deletedForAll) {
    return (
      <View style={styles.deleted}>
        <Ban color={colors.secondaryText} size={15} />
        <Text style={[styles.body, { color: colors.secondaryText }]}>
          {t("chat.message.deleted")}
        </Text>
      </View>
    )
  }
  return (
    <Text
      variant="bodyLarge"
      style={[
        styles.body,
        { color: colors.primaryText },
        FEW_EMOJI_PATTERN.test(body) && styles.emoji,
      ]}
    >
      {splitLinks(body).map(({ text, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant="bodyLarge"
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
            style={[styles.link, { color: colors.accent }]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, maxWidth: "100%" },
  emoji: { fontSize: 34, lineHeight: 44 },
  link: { textDecorationLine: "underline" },
  deleted: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
})
