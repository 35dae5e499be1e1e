import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/IconButton"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { setAlbumSortOrder } from "@/core/vault/albumCommands"
import type { Album } from "@/core/vault/albumQueries"
import type { SortOrder } from "@/core/vault/tables"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useVault } from "@/hooks/useVault"
import { formatBytes } from "@/i18n/formatQuantity"

import { useAlbumMenuItems } from "../actions/useAlbumMenuItems"

const SORT_ORDERS: SortOrder[] = ["takenAt", "addedAt"]

interface AlbumHeaderProps {
  album: Album
  onAdd: () => void
  onSelect: () => void
}

export function AlbumHeader({ album, onAdd, onSelect }: AlbumHeaderProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const { showMenu } = useDialogs()
  const getAlbumMenuItems = useAlbumMenuItems()
  const sorting = useAction((order: SortOrder) => setAlbumSortOrder(vault, album.id, order))

  function showSortMenu(): void {
    const items = SORT_ORDERS.map((order) => ({
      label: t(`vault.album.sortOrder.${order}`),
      isSelected: order === album.sortOrder,
      onPress: () => sorting.run(order),
    }))
    showMenu({ title: t("vault.album.sort"), items })
  }

  function showAlbumMenu(): void {
    const description = t(`vault.album.sortOrder.${album.sortOrder}`)
    const gridItems = [
      { icon: CircleCheck, label: t("vault.selection.select"), onPress: onSelect },
      { icon: ArrowUpDown, label: t("vault.album.sort"), description, onPress: showSortMenu },
    ]
    const items = [...(album.itemCount > 0 ? gridItems : []), ...getAlbumMenuItems(album)]
    showMenu({ title: album.name, items })
  }

  return (
    <ScreenHeader
      title={album.name}
      subtitle={t("vault.album.summary", {
        count: album.itemCount,
        size: formatBytes(album.sizeBytes),
      })}
      actions={
        <>
          <IconButton icon={Ellipsis} label={t("common.moreOptions")} onPress={showAlbumMenu} />
          <IconButton
            icon={Plus}
            label={t("vault.add.title")}
            isPrimary={album.itemCount > 0}
            onPress={onAdd}
          />
        </>
      }
    />
  )
}
