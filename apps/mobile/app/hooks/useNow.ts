import { useEffect, useState } from "react"

import { MINUTE_MS } from "@/core/units"

import { useServices } from "./useSession"

/** Returns the current Unix time in milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useServices()
  const [nowMs, setNowMs] = useState(() => clock.getCurrentTimeMs())

  useEffect(
    () => clock.scheduleTimeout(() => setNowMs(clock.getCurrentTimeMs()), intervalMs),
    [clock, intervalMs, nowMs],
  )
  return nowMs
}
