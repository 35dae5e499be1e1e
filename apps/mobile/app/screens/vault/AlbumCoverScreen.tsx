import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/layout/Screen"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import type { VaultItem } from "@/core/vault/tables"
import type { RouteProps } from "@/navigators/stack"

import { useCoverChange } from "./actions/useCoverChange"
import { ItemGrid } from "./grid/ItemGrid"

export function AlbumCoverScreen({ navigation, route }: RouteProps<"AlbumCover">): ReactElement {
  const { t } = useTranslation()
  const changeCover = useCoverChange()

  function chooseItem(item: VaultItem): void {
    changeCover(item)
    navigation.goBack()
  }

  return (
    <Screen hasBackdrop={false}>
      <ScreenHeader
        title={t("vault.album.chooseCover")}
        subtitle={t("vault.album.chooseCoverHint")}
        leadingAction="close"
      />
      <ItemGrid collection={route.params} onOpen={chooseItem} />
    </Screen>
  )
}
