import type { ReactElement } from "react"

import { Avatar } from "@/components/Avatar"
import { EncryptedThumbnail } from "@/components/EncryptedThumbnail"
import type { HiddenContact } from "@/core/contacts/tables"

interface ContactAvatarProps {
  contact: HiddenContact
  size: number
}

export function ContactAvatar({
  contact: { displayName, thumbnailFileId: fileId },
  size,
}: ContactAvatarProps): ReactElement {
  if (fileId === null) return <Avatar name={displayName} size={size} />
  return (
    <EncryptedThumbnail
      file={{ fileId }}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  )
}
