import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PillButton } from "@/components/PillButton"

import type { Selection } from "./useSelection"

interface SelectAllButtonProps {
  selection: Selection
  /** Turns the button into Clear. */
  isAllSelected: boolean
  onSelectAll: () => void
}

export function SelectAllButton({
  selection,
  isAllSelected,
  onSelectAll,
}: SelectAllButtonProps): ReactElement {
  const { t } = useTranslation()

  return isAllSelected ? (
    <PillButton label={t("vault.selection.clear")} onPress={() => selection.selectIds([])} />
  ) : (
    <PillButton label={t("vault.selection.selectAll")} onPress={onSelectAll} />
  )
}
