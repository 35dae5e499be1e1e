import { useState } from "react"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

export const HOLD_DELAY_MS = 220
export const CANCEL_DISTANCE = 110

/** `interrupt` means that the system took the touch, as a permission prompt or a call does. */
type HoldEvent = "hold" | "release" | "slideToCancel" | "interrupt"

interface HoldGesture {
  gesture: PanGesture
  isHeld: boolean
  /** From 0 to `-CANCEL_DISTANCE`. */
  slideOffset: SharedValue<number>
}

export function useHoldGesture(
  canStart: boolean,
  handlers: Record<HoldEvent, () => void>,
): HoldGesture {
  const [isHeld, setIsHeld] = useState(false)
  const slideOffset = useSharedValue(0)
  const isCancelled = useSharedValue(false)

  function handleEvent(event: HoldEvent): void {
    setIsHeld(event === "hold")
    handlers[event]()
  }

  const gesture = Gesture.Pan()
    .enabled(canStart || isHeld)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => {
      isCancelled.set(false)
      scheduleOnRN(handleEvent, "hold")
    })
    .onUpdate(({ translationX }) => {
      if (isCancelled.get()) return
      slideOffset.set(Math.min(0, translationX))
      if (translationX > -CANCEL_DISTANCE) return
      isCancelled.set(true)
      slideOffset.set(withTiming(0))
      scheduleOnRN(handleEvent, "slideToCancel")
    })
    .onEnd((_event, isReleased) => {
      slideOffset.set(withTiming(0))
      if (!isCancelled.get()) scheduleOnRN(handleEvent, isReleased ? "release" : "interrupt")
    })

  return { gesture, isHeld, slideOffset }
}
