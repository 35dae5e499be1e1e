import Eye from "lucide-react-native/icons/eye"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Sheet } from "@/components/overlays/Sheet"
import { Row } from "@/components/rows/Row"
import { RowList } from "@/components/rows/RowGroup"
import type { VaultItem } from "@/core/vault/tables"
import { useNow } from "@/hooks/useNow"
import { formatDateTime } from "@/i18n/formatDate"
import { formatBytes, formatDuration } from "@/i18n/formatQuantity"

interface DetailsSheetProps {
  item: VaultItem
  onDismiss: () => void
}

export function DetailsSheet({ item, onDismiss }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const { width, height, durationSec } = item

  return (
    <Sheet title={t("vault.details.title")} message={item.fileName} onDismiss={onDismiss}>
      <RowList>
        <Row title={t("vault.details.takenAt")} value={formatDateTime(item.takenAt, nowMs)} />
        <Row title={t("vault.details.addedAt")} value={formatDateTime(item.addedAt, nowMs)} />
        {width !== null && (
          <Row title={t("vault.details.dimensions")} value={`${width} × ${height}`} />
        )}
        {durationSec !== null && (
          <Row title={t("vault.details.duration")} value={formatDuration(durationSec)} />
        )}
        <Row title={t("vault.details.size")} value={formatBytes(item.sizeBytes)} />
        {item.hasOriginal && <Row icon={Eye} title={t("vault.details.originalRemains")} />}
      </RowList>
    </Sheet>
  )
}
