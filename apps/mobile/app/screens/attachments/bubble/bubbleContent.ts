import type { Attachment, AttachmentType, Message } from "@/core/chat/types"
import { useTheme } from "@/theme/context"

import { outgoingColors } from "../palette"

export interface BubbleContentProps {
  message: Message
  attachment: Attachment
  /** The widest that the content may be. */
  width: number
  onLongPress: () => void
  /** The same as the bubble's own, in milliseconds. */
  delayLongPress?: number
}

export interface VisualContentProps extends BubbleContentProps {
  type: Exclude<AttachmentType, "voice">
}

export function useBubbleColors({ direction }: Message): typeof outgoingColors {
  const { colors } = useTheme()
  return direction === "out" ? outgoingColors : colors
}
