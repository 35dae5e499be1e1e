import CloudDownload from "lucide-react-native/icons/cloud-download"
import FileLock from "lucide-react-native/icons/file-lock"
import HardDrive from "lucide-react-native/icons/hard-drive"
import { type ReactElement, useContext, useState } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import type { BackupFailure } from "@/core/backup/failures"
import {
  chooseDriveSources,
  chooseFileSource,
  type ChosenSources,
} from "@/core/backup/restore/chooseSources"
import { useAction } from "@/hooks/useAction"
import { useServices } from "@/hooks/useSession"
import { UnlockedVaultContext } from "@/hooks/useVault"

import { FailureNotice } from "../FailureNotice"
import { StatusCard } from "../StatusCard"

export function SourceStep({
  onChosen,
}: {
  onChosen: (chosen: ChosenSources) => void
}): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const vault = useContext(UnlockedVaultContext)
  const [failure, setFailure] = useState<BackupFailure | null>(null)
  const { isConfigured } = services.backupProvider

  const choice = useAction(async (chooseSources: typeof chooseDriveSources) => {
    setFailure(null)
    const result = await chooseSources(services, vault)
    if (result.status === "drive" || result.status === "file") onChosen(result)
    else if (result.status !== "cancelled") setFailure(result)
  })

  return (
    <ScrollScreen header={<ScreenHeader title={t("backup.restore.title")} />}>
      {failure && <FailureNotice failure={failure} />}
      <StatusCard
        icon={CloudDownload}
        title={
          choice.isPending ? t("backup.restore.source.searching") : t("backup.restore.source.title")
        }
        message={t("backup.restore.source.message")}
        isBusy={choice.isPending}
      />
      <RowGroup title={t("backup.restore.source.heading")}>
        <Row
          icon={HardDrive}
          title={t("backup.drive.title")}
          description={isConfigured ? undefined : t("backup.restore.source.notConfigured")}
          isDisabled={!isConfigured || choice.isPending}
          onPress={() => choice.run(chooseDriveSources)}
        />
        <Row
          icon={FileLock}
          title={t("backup.restore.source.file")}
          isDisabled={choice.isPending}
          onPress={() => choice.run(chooseFileSource)}
        />
      </RowGroup>
    </ScrollScreen>
  )
}
