import type { ReactElement } from "react"

import type { BubbleContentProps } from "./bubble/bubbleContent"
import { MediaTile } from "./bubble/MediaTile"
import { ViewOnceRow } from "./bubble/ViewOnceRow"
import { VoiceNoteRow } from "./bubble/VoiceNoteRow"

/** The media part of a bubble. The bubble draws the quote, caption, time and reactions. */
export function AttachmentContent(
  props: Omit<BubbleContentProps, "attachment">,
): ReactElement | null {
  const { attachment, type, viewOnce } = props.message

  if (!attachment || type === "text" || type === "system") return null
  if (type === "voice") return <VoiceNoteRow {...props} attachment={attachment} />
  if (viewOnce) return <ViewOnceRow {...props} attachment={attachment} type={type} />
  return <MediaTile {...props} attachment={attachment} type={type} />
}
