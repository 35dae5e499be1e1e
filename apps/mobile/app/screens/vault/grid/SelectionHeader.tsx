import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { type ItemCollection, listItemIds } from "@/core/vault/itemQueries"
import { useAction } from "@/hooks/useAction"
import { useBackButton } from "@/hooks/useBackButton"
import { useVault } from "@/hooks/useVault"

import { SelectAllButton } from "./SelectAllButton"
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
        <SelectAllButton
          selection={selection}
          isAllSelected={selection.ids.size >= itemCount}
          onSelectAll={selectAll.run}
        />
      }
    />
  )
}
