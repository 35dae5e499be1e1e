import { REPORT_REASONS, type ReportReason } from "@alcove/protocol"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Sheet } from "@/components/overlays/Sheet"
import { ChoiceRow } from "@/components/rows/ChoiceRow"
import { RowList } from "@/components/rows/RowGroup"

interface ReportSheetProps {
  contactName: string
  onSubmit: (reason: ReportReason) => void
  onDismiss: () => void
}

export function ReportSheet({ contactName, onSubmit, onDismiss }: ReportSheetProps): ReactElement {
  const { t } = useTranslation()
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null)

  const submitButton = (
    <Button
      label={t("chat.details.reportSubmit")}
      variant="danger"
      isDisabled={selectedReason === null}
      onPress={() => selectedReason && onSubmit(selectedReason)}
    />
  )
  return (
    <Sheet
      title={t("chat.details.reportTitle", { name: contactName })}
      message={t("chat.details.reportMessage")}
      footer={submitButton}
      onDismiss={onDismiss}
    >
      <RowList>
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            title={t(`chat.details.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowList>
    </Sheet>
  )
}
