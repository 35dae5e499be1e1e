import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import { Notice } from "@/components/Notice"
import type { BackupFailure } from "@/core/backup/failures"
import { useServices } from "@/hooks/useSession"
import { formatBytes } from "@/i18n/formatQuantity"

export function FailureNotice({ failure }: { failure: BackupFailure }): ReactElement {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const title = t(`backup.failures.${failure.status}.title`)
  const message =
    failure.status === "noSpace"
      ? t("backup.failures.noSpace.message", { size: formatBytes(failure.missingBytes) })
      : t(`backup.failures.${failure.status}.message`)

  useEffect(() => {
    haptics.playEffect("failure")
    AccessibilityInfo.announceForAccessibility(title)
  }, [haptics, title])
  return <Notice tone="danger" title={title} message={message} />
}
