import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { AlbumPickerSheet } from "@/components/media/AlbumPickerSheet"
import { ProgressSheet } from "@/components/overlays/ProgressSheet"
import { saveToAlbum, type SaveToAlbumResult } from "@/core/attachments/saveToAlbum"
import type { MessageKey } from "@/core/chat/types"
import type { Album } from "@/core/vault/albumQueries"
import { useAction } from "@/hooks/useAction"
import { useJob } from "@/hooks/useJob"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { describeRefusal } from "./describeRefusal"

interface SaveToAlbumSheetProps {
  message: MessageKey
  onClose: () => void
}

/** Asks for an album, copies the message's photo or video into it, and reports the outcome. */
export function SaveToAlbumSheet({ message, onClose }: SaveToAlbumSheetProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const job = useJob<number>()
  const [albumName, setAlbumName] = useState<string | null>(null)

  function describeResult(result: SaveToAlbumResult, album: Album): string {
    if (result.status === "noSpace") return describeRefusal(result)
    return t(`attachments.save.${result.status}`, { album: album.name })
  }

  const save = useAction(async (album: Album) => {
    setAlbumName(album.name)
    const result = await job
      .runJob((options) => saveToAlbum(vault, message, album.id, options))
      .finally(onClose)
    showToast({
      message: describeResult(result, album),
      tone: result.status === "saved" ? "success" : "danger",
    })
  })

  if (albumName === null) {
    return (
      <AlbumPickerSheet
        title={t("attachments.save.action")}
        onSelect={save.run}
        onDismiss={onClose}
      />
    )
  }
  return (
    <ProgressSheet
      title={t("attachments.save.saving", { album: albumName })}
      message={t("attachments.save.savingMessage")}
      fraction={job.progress ?? 0}
      onCancel={job.cancelJob}
    />
  )
}
