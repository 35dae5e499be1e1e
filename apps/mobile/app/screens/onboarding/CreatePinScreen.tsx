import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { NewPinEntry } from "@/components/pin/NewPinEntry"
import type { SlotContent } from "@/core/auth/keySlots"
import { completeOnboarding } from "@/core/auth/onboarding"
import { useBiometricSensor } from "@/hooks/useBiometricSensor"
import { useSession } from "@/hooks/useSession"
import type { RouteProps } from "@/navigators/stack"

import { BiometricOffer } from "./BiometricOffer"

export function CreatePinScreen({ navigation }: RouteProps<"CreatePin">): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const sensor = useBiometricSensor()
  const [slot, setSlot] = useState<SlotContent | null>(null)

  async function submitPin(pin: string): Promise<string | null> {
    const result = await completeOnboarding(session.device, pin)
    if (result.status !== "accepted") return describePinRefusal(result)
    const isAppActive = session.lifecycleStore.getState() === "active"
    if (sensor?.isEnrolled && isAppActive) setSlot(result.value)
    else await session.unlockWithSlot(result.value)
    return null
  }

  if (slot && sensor) return <BiometricOffer slot={slot} sensor={sensor} />
  return (
    <NewPinEntry
      title={t("unlock.choosePin")}
      message={t("unlock.choosePinHint")}
      onSubmit={submitPin}
      onBack={() => navigation.goBack()}
    />
  )
}
