import CircleAlert from "lucide-react-native/icons/circle-alert"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Sheet } from "@/components/overlays/Sheet"
import { Row } from "@/components/rows/Row"
import { RowList } from "@/components/rows/RowGroup"

const PAGE_SIZE = 50

export interface FailureReport {
  title: string
  message: string
  failures: { fileName: string; reason: string }[]
}

/** Names each file that an operation left out, with the reason. */
export function FailureSheet({
  title,
  message,
  failures,
  onClose,
}: FailureReport & { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const [rowCount, setRowCount] = useState(PAGE_SIZE)
  const footer = <Button label={t("common.continue")} onPress={onClose} />

  return (
    <Sheet title={title} message={message} footer={footer} onDismiss={onClose}>
      {failures.length > 0 && (
        <RowList>
          {failures.slice(0, rowCount).map(({ fileName, reason }, index) => (
            <Row key={index} icon={CircleAlert} title={fileName} description={reason} />
          ))}
        </RowList>
      )}
      {failures.length > rowCount && (
        <Button
          label={t("vault.showMore")}
          variant="plain"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  )
}
