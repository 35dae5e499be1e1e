import { useEffect } from "react"
import { useStore } from "zustand"

import type { Lockout } from "@/core/auth/PinThrottle"
import { SECOND_MS } from "@/core/units"

import { useSession } from "./useSession"

/** Returns the running lockout, and renders again each second until it ends. */
export function useLockout(): Lockout | null {
  const { throttle, services } = useSession().device
  const state = useStore(throttle.state.store)

  useEffect(() => {
    if (state.lockoutMs === 0) return undefined
    return services.clock.scheduleTimeout(() => throttle.refreshLockout(), SECOND_MS)
  }, [services, state, throttle])
  return throttle.getLockout()
}
