import type { Attachment } from "@/core/chat/types"
import type { ImageSize } from "@/services/mediaProcessor"

export function getImageSize(attachment: Attachment | null): ImageSize | null {
  const { width, height } = attachment ?? {}
  return width && height ? { width, height } : null
}
