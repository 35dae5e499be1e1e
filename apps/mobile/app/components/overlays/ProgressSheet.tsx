import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "../Button"
import { ProgressBar } from "../ProgressBar"
import { Sheet } from "./Sheet"

interface ProgressSheetProps {
  title: string
  message: string
  fraction: number
  onCancel: () => void
}

export function ProgressSheet({
  title,
  message,
  fraction,
  onCancel,
}: ProgressSheetProps): ReactElement {
  const { t } = useTranslation()
  const footer = <Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />

  return (
    <Sheet title={title} message={message} footer={footer}>
      <ProgressBar fraction={fraction} label={title} />
    </Sheet>
  )
}
