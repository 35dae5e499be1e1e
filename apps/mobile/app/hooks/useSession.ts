import { createContext, useContext } from "react"
import { useStore } from "zustand"

import type { Session } from "@/core/session/Session"
import type { DeviceSettings } from "@/core/settings/deviceSettings"
import type { Services } from "@/services/services"

export const SessionContext = createContext<Session | null>(null)

export function useSession(): Session {
  const session = useContext(SessionContext)
  if (!session) throw new Error("useSession was called outside SessionContext")
  return session
}

export function useServices(): Services {
  return useSession().device.services
}

export function useDeviceSettings(): DeviceSettings {
  return useStore(useSession().device.deviceSettings.store)
}

export function useIsAppActive(): boolean {
  return useStore(useSession().lifecycleStore) === "active"
}
