import CloudDownload from "lucide-react-native/icons/cloud-download"
import FileLock from "lucide-react-native/icons/file-lock"
import HardDrive from "lucide-react-native/icons/hard-drive"
import { type ReactElement, useContext, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Hero } from "@/components/Hero"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Text } from "@/components/Text"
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

interface SourceStepProps {
  onChosen: (chosen: ChosenSources) => void
}

export function SourceStep({ onChosen }: SourceStepProps): ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const vault = useContext(UnlockedVaultContext)
  const [failure, setFailure] = useState<BackupFailure | null>(null)
  const { isConfigured } = services.backupProvider

  async function runChoice(chooseSources: typeof chooseDriveSources): Promise<void> {
    setFailure(null)
    const result = await chooseSources(services, vault)
    if (result.status === "drive" || result.status === "file") onChosen(result)
    else if (result.status !== "cancelled") setFailure(result)
  }
  const driveChoice = useAction(() => runChoice(chooseDriveSources))
  const fileChoice = useAction(() => runChoice(chooseFileSource))

  const footer = (
    <>
      {isConfigured ? (
        <Button
          label={t("backup.restore.source.drive")}
          icon={HardDrive}
          isBusy={driveChoice.isPending}
          isDisabled={fileChoice.isPending}
          onPress={driveChoice.run}
        />
      ) : (
        <Text variant="caption" isCentered>
          {t("backup.restore.source.notConfigured")}
        </Text>
      )}
      <Button
        label={t("backup.restore.source.file")}
        icon={FileLock}
        variant={isConfigured ? "secondary" : "primary"}
        isBusy={fileChoice.isPending}
        isDisabled={driveChoice.isPending}
        onPress={fileChoice.run}
      />
    </>
  )
  return (
    <ScrollScreen header={<ScreenHeader title={t("backup.restore.title")} />} footer={footer}>
      {failure && <FailureNotice failure={failure} />}
      <Hero
        icon={CloudDownload}
        title={t("backup.restore.source.title")}
        message={t("backup.restore.source.message")}
      />
    </ScrollScreen>
  )
}
