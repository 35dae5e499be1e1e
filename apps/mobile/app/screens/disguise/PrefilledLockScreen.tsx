import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PinEntry } from "@/components/pin/PinEntry"
import type { RouteProps } from "@/navigators/stack"

/** Shown while a PIN from the calculator opens its vault. It is busy, so it submits nothing. */
export function PrefilledLockScreen({ route }: RouteProps<"PrefilledLock">): ReactElement {
  const { t } = useTranslation()

  return (
    <PinEntry
      title={t("unlock.pin.enter")}
      submitLabel={t("unlock.unlock")}
      prefilledDigitCount={route.params.digitCount}
      onSubmit={async () => null}
    />
  )
}
