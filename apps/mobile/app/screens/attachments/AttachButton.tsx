import ImagePlay from "lucide-react-native/icons/image-play"
import Images from "lucide-react-native/icons/images"
import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/IconButton"
import { ProgressSheet } from "@/components/overlays/ProgressSheet"
import { pickGallerySources } from "@/core/attachments/draftSources"
import { useDialogs } from "@/hooks/useDialogs"

import { useAttachmentActions } from "./attachmentActions"
import { FullScreenLayer } from "./FullScreenLayer"
import { GifPicker } from "./send/GifPicker"
import { SendPreview } from "./send/SendPreview"
import { useDraftSelection } from "./send/useDraftSelection"
import type { SendTarget } from "./sendTarget"

interface AttachButtonProps extends SendTarget {
  contactName: string
}

/** The composer's "+", with the menu, pickers and send preview that it leads to. */
export function AttachButton({ contactName, ...target }: AttachButtonProps): ReactElement {
  const { t } = useTranslation()
  const { showMenu } = useDialogs()
  const { stopPlayback } = useAttachmentActions()
  const [isGifPickerOpen, setIsGifPickerOpen] = useState(false)
  const { drafts, job, selectSources, clearDrafts } = useDraftSelection(() =>
    setIsGifPickerOpen(false),
  )
  const title = t("attachments.preview.title", { name: contactName })

  function openMenu(): void {
    stopPlayback()
    showMenu({
      title: t("attachments.menu.attach"),
      message: t("attachments.menu.message"),
      items: [
        {
          icon: Images,
          label: t("attachments.menu.gallery"),
          description: t("attachments.menu.galleryHint"),
          onPress: () => selectSources(pickGallerySources),
        },
        {
          icon: ImagePlay,
          label: t("attachments.types.gif"),
          description: t("attachments.menu.gifHint"),
          onPress: () => setIsGifPickerOpen(true),
        },
      ],
    })
  }

  return (
    <>
      <IconButton icon={Plus} label={t("attachments.menu.attach")} onPress={openMenu} />
      {isGifPickerOpen && (
        <FullScreenLayer label={t("attachments.gifs.title")}>
          <GifPicker onSelect={selectSources} onClose={() => setIsGifPickerOpen(false)} />
        </FullScreenLayer>
      )}
      {job.progress !== null && job.progress < 1 && (
        <ProgressSheet
          title={t("attachments.preview.preparing")}
          message={t("attachments.preview.preparingMessage")}
          fraction={job.progress}
          onCancel={job.cancelJob}
        />
      )}
      {drafts.length > 0 && (
        <FullScreenLayer key={drafts[0]?.uri} label={title}>
          <SendPreview title={title} drafts={drafts} target={target} onClose={clearDrafts} />
        </FullScreenLayer>
      )}
    </>
  )
}
