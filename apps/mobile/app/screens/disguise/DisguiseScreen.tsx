import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"
import { Keyboard } from "react-native"

import { runInBackground } from "@/core/session/backgroundTask"
import { useDeviceSettings, useIsAppActive, useSession } from "@/hooks/useSession"
import type { RouteProps } from "@/navigators/stack"

import { DisguiseApp } from "./DisguiseApp"
import { useCalculatorUnlock } from "./useCalculatorUnlock"

export function DisguiseScreen({ navigation }: RouteProps<"Disguise">): ReactElement | null {
  const { disguise } = useDeviceSettings()
  const unlockWithPin = useCalculatorUnlock()
  useCaptureAllowed()

  function openLockScreen(): void {
    Keyboard.dismiss()
    navigation.navigate("Lock")
  }

  if (disguise === "none") return null
  return (
    <DisguiseApp
      disguise={disguise}
      isFullScreen
      onPinEntry={unlockWithPin}
      onTitleLongPress={openLockScreen}
    />
  )
}

/** A utility that refuses screenshots would look suspicious. */
function useCaptureAllowed(): void {
  const { device } = useSession()
  const isFocused = useIsFocused()
  const isAppActive = useIsAppActive()

  useEffect(() => {
    if (!isFocused || !isAppActive) return
    const { display } = device.services
    runInBackground(device, display.setCaptureBlocked(false))
    return () => runInBackground(device, display.setCaptureBlocked(true))
  }, [device, isAppActive, isFocused])
}
