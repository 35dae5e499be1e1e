import Check from "lucide-react-native/icons/check"
import FileArchive from "lucide-react-native/icons/file-archive"
import LockOpen from "lucide-react-native/icons/lock-open"
import Share from "lucide-react-native/icons/share"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Notice } from "@/components/Notice"
import { Text } from "@/components/Text"
import { deleteExport, type ExportArchive } from "@/core/export/createExport"
import { runInBackground } from "@/core/session/backgroundTask"
import { shareTemporaryFile } from "@/core/storage/shareTemporaryFile"
import { useAction } from "@/hooks/useAction"
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation"
import { useVault } from "@/hooks/useVault"
import { formatBytes } from "@/i18n/formatQuantity"
import { useStackNavigation } from "@/navigators/stack"

import { StatusCard } from "../backup/StatusCard"

const MAX_LISTED_PATH_COUNT = 50

interface ArchiveStepProps {
  archive: ExportArchive
  /** Called when the share sheet could not open, which deletes the archive. */
  onShareFailed: () => void
}

export function ArchiveStep({ archive, onShareFailed }: ArchiveStepProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const [isShared, setIsShared] = useState(false)

  const shareAction = useAction(async () => {
    try {
      await shareTemporaryFile(vault, archive.file, "application/zip")
      setIsShared(true)
    } catch (error) {
      onShareFailed()
      throw error
    }
  })

  useLeaveConfirmation(!isShared, t("dataExport.leave", { returnObjects: true }))
  useEffect(() => () => runInBackground(vault, deleteExport(vault, archive)), [archive, vault])

  const footer = isShared ? (
    <Button label={t("common.done")} onPress={() => navigation.goBack()} />
  ) : (
    <Button
      icon={Share}
      label={t("dataExport.ready.share")}
      isBusy={shareAction.isPending}
      onPress={shareAction.run}
    />
  )

  return (
    <ScrollScreen header={<ScreenHeader title={t("dataExport.title")} />} footer={footer}>
      {isShared ? (
        <StatusCard icon={Check} {...t("dataExport.shared", { returnObjects: true })} />
      ) : (
        <StatusCard
          icon={FileArchive}
          title={t("dataExport.ready.title")}
          message={t("dataExport.ready.message", { size: formatBytes(archive.sizeBytes) })}
        />
      )}
      {archive.damagedPaths.length > 0 && <DamageNotice paths={archive.damagedPaths} />}
      <Notice icon={LockOpen} {...t("dataExport.unencrypted", { returnObjects: true })} />
    </ScrollScreen>
  )
}

function DamageNotice({ paths }: { paths: string[] }): ReactElement {
  const { t } = useTranslation()
  const count = paths.length
  const lines = paths.slice(0, MAX_LISTED_PATH_COUNT)
  if (count > lines.length)
    lines.push(t("dataExport.damaged.more", { count: count - lines.length }))

  return (
    <Notice
      tone="danger"
      title={t("dataExport.damaged.title", { count })}
      message={t("dataExport.damaged.message", { count })}
    >
      <Text variant="label">{lines.join("\n")}</Text>
    </Notice>
  )
}
