import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { PinEntry } from "@/components/pin/PinEntry"
import { useSession } from "@/hooks/useSession"
import type { RouteProps } from "@/navigators/stack"

export function LockScreen({ navigation }: RouteProps<"Lock">): ReactElement {
  const { t } = useTranslation()
  const session = useSession()

  async function submitPin(pin: string): Promise<string | null> {
    const result = await session.unlockWithPin(pin)
    return result.status === "accepted" ? null : describePinRefusal(result)
  }

  return (
    <PinEntry
      title={t("unlock.pin.enter")}
      submitLabel={t("unlock.unlock")}
      onSubmit={submitPin}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    />
  )
}
