import FolderOpen from "lucide-react-native/icons/folder-open"
import Images from "lucide-react-native/icons/images"
import { useTranslation } from "react-i18next"

import { requestGalleryAccess } from "@/core/vault/galleryAccess"
import { pickGalleryMedia, pickMediaFiles } from "@/core/vault/import/pickMedia"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { usePermissionPrompt } from "@/hooks/usePermissionPrompt"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

import { useStartImport } from "./useStartImport"

interface AddMenu {
  showAddMenu: () => void
  /** Stays true after the system picker closes, while it copies the chosen files. */
  isPickerBusy: boolean
}

/** With a null `albumId`, an album is created once something has been picked. */
export function useAddMenu(albumId: string | null): AddMenu {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const { showMenu } = useDialogs()
  const explainPermission = usePermissionPrompt()
  const startImport = useStartImport()

  const filePicker = useAction(async () =>
    startImport(albumId, await pickMediaFiles(vault, albumId)),
  )
  const systemPicker = useAction(async () =>
    startImport(albumId, await pickGalleryMedia(vault, albumId)),
  )
  const galleryPicker = useAction(async () => {
    const access = await requestGalleryAccess(vault)
    if (access === "denied") {
      return explainPermission({ title: t("vault.access.title"), message: t("vault.access.add") })
    }
    // The system picker is used only where the originals that it returns can be deleted.
    if (access === "full" && vault.services.gallery.pickerReturnsAssetIds) systemPicker.run()
    else navigation.navigate("GalleryPicker", { albumId })
  })

  const items = [
    {
      icon: Images,
      label: t("vault.add.fromGallery"),
      description: t("vault.add.fromGalleryHint"),
      onPress: galleryPicker.run,
    },
    {
      icon: FolderOpen,
      label: t("vault.add.fromFiles"),
      description: t("vault.add.fromFilesHint"),
      onPress: filePicker.run,
    },
  ]
  return {
    showAddMenu: () => showMenu({ title: t("vault.add.title"), items }),
    isPickerBusy: systemPicker.isPending,
  }
}
