import type { ReactElement } from "react"
import type { StyleProp, ViewStyle } from "react-native"

import { EncryptedThumbnail } from "../EncryptedThumbnail"

interface ItemThumbnailProps {
  /** An item's `thumbnailFileId` or an album's `coverFileId`. */
  fileId: string | null
  style?: StyleProp<ViewStyle>
}

export function ItemThumbnail({ fileId, style }: ItemThumbnailProps): ReactElement {
  return <EncryptedThumbnail file={fileId === null ? null : { fileId }} style={style} />
}
