import Cloud from "lucide-react-native/icons/cloud"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Sheet } from "@/components/overlays/Sheet"
import { Row } from "@/components/rows/Row"
import { RowList } from "@/components/rows/RowGroup"

interface OriginalsDeletedSheetProps {
  deletedCount: number
  onClose: () => void
}

/** Confirms the deletion, and names the copies that the app cannot reach. */
export function OriginalsDeletedSheet({
  deletedCount,
  onClose,
}: OriginalsDeletedSheetProps): ReactElement {
  const { t } = useTranslation()

  return (
    <Sheet
      title={t("vault.originals.deletedTitle", { count: deletedCount })}
      message={t("vault.originals.deletedMessage")}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onDismiss={onClose}
    >
      <RowList>
        <Row
          icon={Trash}
          title={t("vault.originals.systemTrash")}
          description={t("vault.originals.systemTrashHint")}
        />
        <Row
          icon={Cloud}
          title={t("vault.originals.cloud")}
          description={t("vault.originals.cloudHint")}
        />
      </RowList>
    </Sheet>
  )
}
