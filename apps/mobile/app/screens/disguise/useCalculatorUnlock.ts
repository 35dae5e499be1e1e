import { eraseSlotKeys, type SlotContent } from "@/core/auth/keySlots"
import { checkUnlockPin } from "@/core/auth/pinChecks"
import { useSession } from "@/hooks/useSession"
import { waitForPaint } from "@/hooks/waitForPaint"
import { useStackNavigation } from "@/navigators/stack"

import type { PinEntryHandler } from "./calculator/useCalculator"

/** A refused PIN has no visible effect. The slot stays here, out of the navigation state. */
export function useCalculatorUnlock(): PinEntryHandler {
  const session = useSession()
  const navigation = useStackNavigation()

  async function openVault(slot: SlotContent): Promise<void> {
    try {
      await session.unlockWithSlot(slot)
    } catch (error) {
      // Unlike the calculator, Lock can explain a failure when it happens again.
      navigation.popTo("Lock")
      throw error
    }
  }

  return async ({ pin, signal, clearDisplay }) => {
    const result = await checkUnlockPin(session.device, pin)
    if (result.status !== "accepted") return
    clearDisplay()
    if (!signal.aborted) {
      navigation.navigate("PrefilledLock", { digitCount: pin.length })
      await waitForPaint()
    }
    if (!signal.aborted) return openVault(result.value)

    eraseSlotKeys(result.value)
    navigation.popTo("Disguise")
  }
}
