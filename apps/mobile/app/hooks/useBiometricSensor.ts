import { useQuery } from "@tanstack/react-query"
import type { LucideIcon } from "lucide-react-native"
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern"
import ScanEye from "lucide-react-native/icons/scan-eye"
import ScanFace from "lucide-react-native/icons/scan-face"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import type { BiometricKind } from "@/services/biometrics"

import { useServices } from "./useSession"

const ICONS: Record<BiometricKind, LucideIcon> = {
  fingerprint: FingerprintPattern,
  touchId: FingerprintPattern,
  face: ScanFace,
  faceId: ScanFace,
  iris: ScanEye,
}

export interface SensorDescription {
  icon: LucideIcon
  title: string
  /** The title as it is written inside a sentence. */
  name: string
  isEnrolled: boolean
}

/** Describes the sensor as the phone names it. Returns null while loading, or if there is none. */
export function useBiometricSensor(): SensorDescription | null {
  const { t } = useTranslation()
  const { appLifecycle, biometrics } = useServices()
  const { data: sensor, refetch } = useQuery({
    queryKey: ["biometricSensor"],
    queryFn: () => biometrics.getSensor(),
  })

  // The user may return from enrolling in the phone's settings.
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === "active") void refetch()
      }),
    [appLifecycle, refetch],
  )

  if (!sensor) return null
  const { kind, isEnrolled } = sensor
  const title = t(`unlock.biometrics.${kind}.title`)
  return { icon: ICONS[kind], title, name: t(`unlock.biometrics.${kind}.name`), isEnrolled }
}
