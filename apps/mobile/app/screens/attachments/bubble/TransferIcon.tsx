import type { ReactElement } from "react"

import { ProgressRing } from "@/components/ProgressRing"

import type { Transfer } from "./useTransfer"

/** A transfer that has not started still shows a short arc. */
const MIN_ARC_FRACTION = 0.06

interface TransferIconProps {
  transfer: Transfer
  size: number
  color: string
}

export function TransferIcon({ transfer, size, color }: TransferIconProps): ReactElement {
  const { actionIcon: Icon, fraction } = transfer

  if (fraction === null) return <Icon color={color} size={0.52 * size} strokeWidth={2.2} />
  return (
    <ProgressRing fraction={Math.max(MIN_ARC_FRACTION, fraction)} size={size} color={color}>
      <Icon color={color} size={0.45 * size} strokeWidth={2.2} />
    </ProgressRing>
  )
}
