import ImageIcon from "lucide-react-native/icons/image"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { createAlbumNamePrompt } from "@/components/media/albumNamePrompt"
import { deleteAlbum, renameAlbum } from "@/core/vault/albumCommands"
import type { Album } from "@/core/vault/albumQueries"
import { TRASH_RETENTION_DAYS } from "@/core/vault/trash"
import { useAction } from "@/hooks/useAction"
import { type MenuItem, useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

/** Returns a function that lists Choose cover, Rename and Delete for an album. */
export function useAlbumMenuItems(): (album: Album) => MenuItem[] {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const { confirmAction, promptText } = useDialogs()
  const showToast = useToast()

  const renaming = useAction(async (album: Album) => {
    const name = await promptText(createAlbumNamePrompt(album.name))
    if (name !== null) await renameAlbum(vault, album.id, name)
  })

  const deletion = useAction(async ({ id, name, itemCount }: Album) => {
    const isConfirmed = await confirmAction({
      title: t("vault.album.deleteTitle", { name }),
      message: t("vault.album.deleteMessage", { count: itemCount, dayCount: TRASH_RETENTION_DAYS }),
      confirmLabel: t("vault.album.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteAlbum(vault, id)
    showToast({ message: t("vault.album.deleted") })
  })

  return (album) => {
    const coverItem = {
      icon: ImageIcon,
      label: t("vault.album.chooseCover"),
      onPress: () =>
        navigation.navigate("AlbumCover", { albumId: album.id, sortOrder: album.sortOrder }),
    }
    return [
      ...(album.itemCount > 0 ? [coverItem] : []),
      { icon: Pencil, label: t("vault.album.rename"), onPress: () => renaming.run(album) },
      {
        icon: Trash,
        label: t("vault.album.delete"),
        isDestructive: true,
        onPress: () => deletion.run(album),
      },
    ]
  }
}
