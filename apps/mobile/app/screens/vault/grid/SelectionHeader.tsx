import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { PillButton } from "@/components/PillButton"
import { type ItemCollection, listItemIds } from "@/core/vault/itemQueries"
import { useAction } from "@/hooks/useAction"
import { useBackButton } from "@/hooks/useBackButton"
import { useVault } from "@/hooks/useVault"

import type { Selection } from "./useSelection"

interface SelectionHeaderProps {
  selection: Selection
  collection: ItemCollection
  itemCount: number
}

export function SelectionHeader({
  selection,
  collection,
  itemCount,
}: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const selectAll = useAction(async () => selection.selectIds(await listItemIds(vault, collection)))
  useBackButton(selection.endSelection)

  return (
    <ScreenHeader
      title={t("vault.selection.title", { count: selection.ids.size })}
      leadingAction="close"
      onLeadingPress={selection.endSelection}
      actions={
        selection.ids.size < itemCount ? (
          <PillButton label={t("vault.selection.selectAll")} onPress={selectAll.run} />
        ) : (
          <PillButton label={t("vault.selection.clear")} onPress={() => selection.selectIds([])} />
        )
      }
    />
  )
}
