import { useEffect, useEffectEvent } from "react"

import { useServices } from "./useSession"

/** Replaces what Android's back button does while `isEnabled`. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { backButton } = useServices()
  const handlePress = useEffectEvent(onPress)

  useEffect(
    () => (isEnabled ? backButton.interceptPresses(() => handlePress()) : undefined),
    [backButton, isEnabled],
  )
}
