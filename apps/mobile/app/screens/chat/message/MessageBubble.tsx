import type { ReactElement, Ref } from "react"
import {
  type AccessibilityProps,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native"

import type { Message } from "@/core/chat/types"
import { AttachmentContent } from "@/screens/attachments/AttachmentContent"
import { useTheme } from "@/theme/context"

import { MessageStatus } from "./MessageStatus"
import { MessageText } from "./MessageText"
import { Quote } from "./Quote"

const LONG_PRESS_MS = 300
const MEDIA_PADDING = 3
const MAX_MEDIA_WIDTH = 264
/** Both are fractions of the window's width. */
const MEDIA_WIDTH_RATIO = 0.66
const MAX_BUBBLE_WIDTH_RATIO = 0.75

interface BubbleContentProps {
  message: Message
  onLongPress: () => void
  accessibility?: AccessibilityProps
}

interface MessageBubbleProps extends BubbleContentProps {
  isGroupStart: boolean
  ref?: Ref<View>
}

/**
 * To a screen reader, a text bubble is one element. An attachment's own controls must stay
 * reachable, so its bubble gives `accessibility` to the time label instead.
 */
export function MessageBubble({ isGroupStart, ref, ...props }: MessageBubbleProps): ReactElement {
  const { message, onLongPress, accessibility } = props
  const { colors } = useTheme()
  const backgroundColor = message.direction === "out" ? colors.outgoingBubble : colors.surfaceRaised
  const windowWidth = useWindowDimensions().width
  const mediaWidth = Math.min(MAX_MEDIA_WIDTH, Math.round(MEDIA_WIDTH_RATIO * windowWidth))
  const hasFixedWidth = message.attachment !== null && !message.viewOnce
  const isPicture = hasFixedWidth && message.type !== "voice"
  const maxWidth = hasFixedWidth
    ? mediaWidth + 2 * MEDIA_PADDING
    : MAX_BUBBLE_WIDTH_RATIO * windowWidth

  return (
    <Pressable
      ref={ref}
      {...(message.attachment ? { accessible: false } : accessibility)}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        !isPicture && tailStyles[message.direction],
        !isPicture && !isGroupStart && continuationStyles[message.direction],
        { maxWidth, backgroundColor },
      ]}
    >
      {message.replyToId !== null && <Quote message={message} onLongPress={onLongPress} />}
      {message.attachment ? (
        <AttachmentBody {...props} width={mediaWidth} />
      ) : (
        <TextBody message={message} onLongPress={onLongPress} />
      )}
    </Pressable>
  )
}

function TextBody({ message, onLongPress, accessibility }: BubbleContentProps): ReactElement {
  return (
    <View style={styles.textBody}>
      <MessageText message={message} onLongPress={onLongPress} />
      <MessageStatus message={message} style={styles.trailingStatus} {...accessibility} />
    </View>
  )
}

function AttachmentBody({ width, ...props }: BubbleContentProps & { width: number }): ReactElement {
  const { message, onLongPress, accessibility } = props
  const content = (
    <AttachmentContent
      message={message}
      width={width}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
    />
  )

  if (message.viewOnce) {
    return (
      <View style={styles.viewOnce}>
        {content}
        <MessageStatus message={message} style={styles.viewOnceStatus} {...accessibility} />
      </View>
    )
  }
  return (
    <View>
      <View style={styles.media}>{content}</View>
      {message.body === null ? (
        <MessageStatus
          message={message}
          isOverMedia={message.type !== "voice"}
          style={styles.overlaidStatus}
          {...accessibility}
        />
      ) : (
        <TextBody {...props} />
      )}
    </View>
  )
}

const BUBBLE_RADIUS = 20
const JOINED_RADIUS = 6

const tailStyles = StyleSheet.create({
  in: { borderBottomLeftRadius: JOINED_RADIUS },
  out: { borderBottomRightRadius: JOINED_RADIUS },
})

const continuationStyles = StyleSheet.create({
  in: { borderTopLeftRadius: JOINED_RADIUS },
  out: { borderTopRightRadius: JOINED_RADIUS },
})

const styles = StyleSheet.create({
  bubble: { borderRadius: BUBBLE_RADIUS },
  // The status follows a short text on the same line, and wraps below a longer one.
  textBody: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 10,
    paddingLeft: 14,
    paddingRight: 12,
    paddingVertical: 9,
  },
  trailingStatus: { flexGrow: 1, justifyContent: "flex-end" },
  media: { padding: MEDIA_PADDING },
  overlaidStatus: { position: "absolute", right: 12, bottom: 9 },
  viewOnce: { flexDirection: "row", alignItems: "flex-end" },
  viewOnceStatus: { paddingRight: 12, paddingBottom: 9 },
})
