import ImagePlay from "lucide-react-native/icons/image-play"
import Images from "lucide-react-native/icons/images"
import { useTranslation } from "react-i18next"

import { useDialogs } from "@/hooks/useDialogs"

import { useAttachmentActions } from "../attachmentActions"

/** Returns a function that opens the menu. */
export function useAttachMenu(handlers: { onGallery: () => void; onGif: () => void }): () => void {
  const { t } = useTranslation()
  const { showMenu } = useDialogs()
  const { stopPlayback } = useAttachmentActions()

  return () => {
    stopPlayback()
    showMenu({
      title: t("attachments.menu.attach"),
      message: t("attachments.menu.message"),
      items: [
        {
          icon: Images,
          label: t("attachments.menu.gallery"),
          description: t("attachments.menu.galleryHint"),
          onPress: handlers.onGallery,
        },
        {
          icon: ImagePlay,
          label: t("attachments.types.gif"),
          description: t("attachments.menu.gifHint"),
          onPress: handlers.onGif,
        },
      ],
    })
  }
}
