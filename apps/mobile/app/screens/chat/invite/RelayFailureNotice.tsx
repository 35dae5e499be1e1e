import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"
import type { RelayFailure } from "@/core/chat/types"

export function RelayFailureNotice({ status }: RelayFailure): ReactElement {
  const { t } = useTranslation()

  return (
    <Notice
      tone="danger"
      title={t(`chat.relayFailure.${status}.title`)}
      message={t(`chat.relayFailure.${status}.message`)}
    />
  )
}
