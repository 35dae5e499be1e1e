import FolderInput from "lucide-react-native/icons/folder-input"
import ImageUp from "lucide-react-native/icons/image-up"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { AlbumPickerSheet } from "@/components/media/AlbumPickerSheet"
import type { Album } from "@/core/vault/albumQueries"
import { moveItems } from "@/core/vault/itemCommands"
import { restoreItems, TRASH_RETENTION_DAYS, trashItems } from "@/core/vault/trash"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import type { BarAction } from "./ActionBar"
import { useGalleryExport } from "./useGalleryExport"

interface ItemActions {
  moveAction: BarAction
  exportAction: BarAction
  trashAction: BarAction
  /** Must stay rendered while an action runs. */
  sheets: ReactElement
}

/** Move, Unhide and Delete for items of one album. `onFinish` follows any of the three. */
export function useItemActions(
  albumId: string,
  itemIds: Iterable<string>,
  onFinish?: () => void,
): ItemActions {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const [isChoosingAlbum, setIsChoosingAlbum] = useState(false)
  const { exportItems, sheet: exportSheet } = useGalleryExport(onFinish)
  const confirmTrash = useTrashConfirmation(onFinish)

  const move = useAction(async ({ id, name }: Album) => {
    const movedIds = [...itemIds]
    setIsChoosingAlbum(false)
    await moveItems(vault, movedIds, id)
    showToast({ message: t("vault.move.done", { count: movedIds.length, name }) })
    onFinish?.()
  })

  return {
    moveAction: {
      icon: FolderInput,
      label: t("vault.move.action"),
      onPress: () => setIsChoosingAlbum(true),
    },
    exportAction: {
      icon: ImageUp,
      label: t("vault.unhide.action"),
      onPress: () => exportItems([...itemIds]),
    },
    trashAction: {
      icon: Trash,
      label: t("common.delete"),
      isDestructive: true,
      onPress: () => confirmTrash([...itemIds]),
    },
    sheets: isChoosingAlbum ? (
      <AlbumPickerSheet
        title={t("vault.move.title")}
        excludedAlbumId={albumId}
        onSelect={move.run}
        onDismiss={() => setIsChoosingAlbum(false)}
      />
    ) : (
      exportSheet
    ),
  }
}

function useTrashConfirmation(onFinish?: () => void): (itemIds: string[]) => void {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()
  const undo = useAction((itemIds: string[]) => restoreItems(vault, itemIds))

  return useAction(async (itemIds: string[]) => {
    const count = itemIds.length
    const isConfirmed = await confirmAction({
      title: t("vault.trash.confirmTitle", { count }),
      message: t("vault.trash.confirmMessage", { count, dayCount: TRASH_RETENTION_DAYS }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await trashItems(vault, itemIds)
    const action = { label: t("common.undo"), onPress: () => undo.run(itemIds) }
    showToast({ message: t("vault.trash.done", { count }), action })
    onFinish?.()
  }).run
}
