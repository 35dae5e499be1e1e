import Unlink from "lucide-react-native/icons/unlink"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"

export function EndedNotice(): ReactElement {
  const { t } = useTranslation()

  return (
    <Notice
      icon={Unlink}
      title={t("chat.conversation.ended.title")}
      message={t("chat.conversation.ended.message")}
    />
  )
}
