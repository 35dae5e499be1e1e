import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"

import { IconButton } from "@/components/IconButton"
import { ProgressSheet } from "@/components/overlays/ProgressSheet"
import { pickGallerySources } from "@/core/attachments/draftSources"
import { useTheme } from "@/theme/context"

import { FullScreenLayer } from "./FullScreenLayer"
import { GifPicker } from "./send/GifPicker"
import { SendPreview } from "./send/SendPreview"
import { useAttachMenu } from "./send/useAttachMenu"
import { useDraftSelection } from "./send/useDraftSelection"
import type { SendTarget } from "./sendTarget"

interface AttachButtonProps extends SendTarget {
  contactName: string
}

/** The composer's "+", with the menu, pickers and send preview that it leads to. */
export function AttachButton({ contactName, ...target }: AttachButtonProps): ReactElement {
  const { t } = useTranslation()
  const { colors, size } = useTheme()
  const [isGifPickerOpen, setIsGifPickerOpen] = useState(false)
  const closeGifPicker = (): void => setIsGifPickerOpen(false)
  const { drafts, isSelecting, job, selectSources, clearDrafts } = useDraftSelection(closeGifPicker)
  const openMenu = useAttachMenu({
    onGallery: () => selectSources(pickGallerySources),
    onGif: () => setIsGifPickerOpen(true),
  })
  const title = t("attachments.preview.title", { name: contactName })

  return (
    <>
      {isSelecting ? (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.accent}
          style={{ width: size.touchTarget, height: size.touchTarget }}
        />
      ) : (
        <IconButton icon={Plus} label={t("attachments.menu.attach")} onPress={openMenu} />
      )}
      {isGifPickerOpen && (
        <FullScreenLayer label={t("attachments.gifs.title")}>
          <GifPicker onSelect={selectSources} onClose={closeGifPicker} />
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
