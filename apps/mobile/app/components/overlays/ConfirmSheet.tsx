import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { ConfirmOptions } from "@/hooks/useDialogs"

import { Button } from "../Button"
import { Sheet } from "./Sheet"

interface ConfirmSheetProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation()
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </>
  )

  return <Sheet title={title} message={message} footer={footer} onDismiss={() => onAnswer(false)} />
}
