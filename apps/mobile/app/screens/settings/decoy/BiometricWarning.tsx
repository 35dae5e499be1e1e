import type { ReactElement } from "react"

import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"

import { useBiometricWarning } from "./useBiometricWarning"

export function BiometricWarning(): ReactElement | null {
  const warning = useBiometricWarning()
  if (!warning) return null

  return (
    <Notice tone="danger" title={warning.title} message={warning.message}>
      <Button label={warning.confirmLabel} onPress={warning.disableBiometrics} />
    </Notice>
  )
}
