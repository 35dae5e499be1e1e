import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { NewPinEntry } from "@/components/pin/NewPinEntry"
import { useSession } from "@/hooks/useSession"
import type { RouteProps } from "@/navigators/stack"

export function CreatePinScreen({ navigation }: RouteProps<"CreatePin">): ReactElement {
  const { t } = useTranslation()
  const session = useSession()

  async function submitPin(pin: string): Promise<string | null> {
    const result = await session.createVault(pin)
    return result.status === "accepted" ? null : describePinRefusal(result)
  }

  return (
    <NewPinEntry
      title={t("unlock.choosePin")}
      onSubmit={submitPin}
      onBack={() => navigation.goBack()}
    />
  )
}
