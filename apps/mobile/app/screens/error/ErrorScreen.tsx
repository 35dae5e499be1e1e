import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { useDeviceSettings } from "@/hooks/useSession"

import { PlainErrorScreen } from "./PlainErrorScreen"

interface ErrorScreenProps {
  isStorageError?: boolean
  onRetry: () => void
}

export function ErrorScreen({ isStorageError, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation()
  const { disguise } = useDeviceSettings()
  const cause = isStorageError ? "storageFailed" : "crashed"
  if (disguise !== "none") return <PlainErrorScreen onRetry={onRetry} />

  return (
    <ScrollScreen>
      <EmptyState
        icon={CircleAlert}
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </ScrollScreen>
  )
}
