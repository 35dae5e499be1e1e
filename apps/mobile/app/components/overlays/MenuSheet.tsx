import type { ReactElement } from "react"

import type { MenuItem, MenuOptions } from "@/hooks/useDialogs"

import { Sheet } from "./Sheet"
import { ChoiceRow } from "../rows/ChoiceRow"
import { RowList } from "../rows/RowGroup"
import { RowLayout } from "../rows/RowLayout"

interface MenuSheetProps extends MenuOptions {
  onAnswer: (item: MenuItem | null) => void
}

export function MenuSheet({ title, message, items, onAnswer }: MenuSheetProps): ReactElement {
  function renderItem(item: MenuItem, index: number): ReactElement {
    const { label, isSelected, description, icon, isDestructive } = item
    const rowProps = {
      title: label,
      description,
      icon,
      isDestructive,
      onPress: () => onAnswer(item),
    }
    if (isSelected === undefined) return <RowLayout key={index} accessory={null} {...rowProps} />
    return <ChoiceRow key={index} role="radio" isSelected={isSelected} {...rowProps} />
  }

  return (
    <Sheet title={title} message={message} onDismiss={() => onAnswer(null)}>
      <RowList>{items.map(renderItem)}</RowList>
    </Sheet>
  )
}
