import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Square from "lucide-react-native/icons/square"
import SquareCheck from "lucide-react-native/icons/square-check"
import type { ReactElement } from "react"

import { useTheme } from "@/theme/context"

import { type RowContentProps, RowLayout } from "./RowLayout"

const INDICATORS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
}

interface ChoiceRowProps extends RowContentProps {
  role: "radio" | "checkbox"
  isSelected: boolean
  onPress: () => void
}

export function ChoiceRow({ isSelected, ...props }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme()
  const Indicator = INDICATORS[props.role][isSelected ? "selected" : "unselected"]
  const accessory = (
    <Indicator color={isSelected ? colors.accent : colors.secondaryText} size={24} />
  )

  return <RowLayout aria-checked={isSelected} accessory={accessory} {...props} />
}
