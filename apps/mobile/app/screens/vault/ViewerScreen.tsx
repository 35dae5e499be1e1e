import Ellipsis from "lucide-react-native/icons/ellipsis"
import ImageIcon from "lucide-react-native/icons/image"
import Info from "lucide-react-native/icons/info"
import Lock from "lucide-react-native/icons/lock"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/IconButton"
import { VideoControlBar } from "@/components/media/VideoControlBar"
import { useVideoPlayback } from "@/components/media/VideoPlayback"
import { ViewerFrame } from "@/components/media/ViewerFrame"
import type { VaultItem } from "@/core/vault/tables"
import { useDialogs } from "@/hooks/useDialogs"
import { useNow } from "@/hooks/useNow"
import { useSession } from "@/hooks/useSession"
import { formatLongDate } from "@/i18n/formatDate"
import type { RouteProps } from "@/navigators/stack"

import { ActionBar } from "./actions/ActionBar"
import { useCoverChange } from "./actions/useCoverChange"
import { useItemActions } from "./actions/useItemActions"
import { useAlbum, useItems } from "./queries"
import { DetailsSheet } from "./viewer/DetailsSheet"
import { ItemPager } from "./viewer/ItemPager"

export function ViewerScreen({ navigation, route }: RouteProps<"Viewer">): ReactElement {
  const { albumId, sortOrder, initialIndex } = route.params
  const { t } = useTranslation()
  const nowMs = useNow()
  const playback = useVideoPlayback()
  const { data: album } = useAlbum(albumId)
  const [requestedIndex, setRequestedIndex] = useState(initialIndex)
  const { data: items = [], isSuccess } = useItems({ albumId, sortOrder }, requestedIndex)
  const [areDetailsOpen, setAreDetailsOpen] = useState(false)
  const index = Math.min(requestedIndex, items.length - 1)
  const item = items[index] ?? undefined
  const { moveAction, exportAction, trashAction, sheets } = useItemActions(
    albumId,
    item ? [item.id] : [],
  )
  const detailsAction = {
    icon: Info,
    label: t("vault.details.title"),
    onPress: () => setAreDetailsOpen(true),
  }

  const isAlbumEmpty = isSuccess && items.length === 0
  useEffect(() => {
    if (isAlbumEmpty) navigation.goBack()
  }, [isAlbumEmpty, navigation])

  return (
    <>
      <ViewerFrame
        title={item ? formatLongDate(item.takenAt, nowMs) : ""}
        subtitle={
          item &&
          t("vault.position", { position: index + 1, total: album?.itemCount ?? items.length })
        }
        actions={item && <ViewerMenuButton item={item} />}
        footer={
          <>
            <VideoControlBar playback={playback} />
            <ActionBar
              actions={[moveAction, exportAction, detailsAction, trashAction]}
              isDisabled={!item}
            />
          </>
        }
        onClose={() => navigation.goBack()}
      >
        {item && (
          <ItemPager
            items={items}
            index={index}
            playback={playback}
            onIndexChange={setRequestedIndex}
          />
        )}
      </ViewerFrame>
      {sheets}
      {item && areDetailsOpen && (
        <DetailsSheet item={item} onDismiss={() => setAreDetailsOpen(false)} />
      )}
    </>
  )
}

function ViewerMenuButton({ item }: { item: VaultItem }): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const { showMenu } = useDialogs()
  const changeCover = useCoverChange()
  const items = [
    { icon: ImageIcon, label: t("vault.album.useAsCover"), onPress: () => changeCover(item) },
    { icon: Lock, label: t("vault.lockVault"), onPress: () => session.lockVault() },
  ]

  return (
    <IconButton
      icon={Ellipsis}
      label={t("common.moreOptions")}
      onPress={() => showMenu({ title: item.fileName, items })}
    />
  )
}
