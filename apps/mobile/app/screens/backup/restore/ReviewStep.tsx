import BellOff from "lucide-react-native/icons/bell-off"
import CloudCheck from "lucide-react-native/icons/cloud-check"
import CloudDownload from "lucide-react-native/icons/cloud-download"
import FileLock from "lucide-react-native/icons/file-lock"
import History from "lucide-react-native/icons/history"
import KeyRound from "lucide-react-native/icons/key-round"
import MessageCircle from "lucide-react-native/icons/message-circle"
import { type ReactElement, useContext, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { ChoiceRow } from "@/components/rows/ChoiceRow"
import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import { findArchiveFailure } from "@/core/backup/restore/restoreVault"
import type { UnlockedArchive } from "@/core/backup/restore/unlockArchives"
import { useBackButton } from "@/hooks/useBackButton"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useSession"
import { UnlockedVaultContext } from "@/hooks/useVault"
import { formatDateTime } from "@/i18n/formatDate"
import { formatBytes } from "@/i18n/formatQuantity"

import { useRestore } from "./useRestore"
import { describeArchive } from "../describeArchive"
import { FailureNotice } from "../FailureNotice"
import { StatusCard } from "../StatusCard"
import { TransferCard } from "../TransferCard"

interface ReviewStepProps {
  archives: UnlockedArchive[]
  initialArchive: UnlockedArchive
  /** Returns to the archive's PIN. Must keep its identity across renders. */
  onBack: () => void
}

/** Displays what the PIN opened, and restores the chosen archive. */
export function ReviewStep({ archives, initialArchive, onBack }: ReviewStepProps): ReactElement {
  const { t } = useTranslation()
  const { appLifecycle } = useServices()
  const [archive, setArchive] = useState(initialArchive)
  const [hasLeftForeground, setHasLeftForeground] = useState(false)
  const restore = useRestore(archive, onBack)
  const { phase } = restore
  const isIdle = phase === "idle"
  const headerFailure = findArchiveFailure(archive)
  const failure = headerFailure ?? restore.failure

  useBackButton(isIdle ? onBack : restore.cancelConfirmation, phase !== "running")
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === "background") setHasLeftForeground(true)
      }),
    [appLifecycle],
  )
  // Whoever opens the app next must not be able to start a restore, even by cancelling this one.
  useEffect(() => {
    if (isIdle && hasLeftForeground) onBack()
  }, [hasLeftForeground, isIdle, onBack])

  if (phase === "confirmingPin") {
    return (
      <ConfirmPinEntry
        message={t("backup.restore.replace.pinReason")}
        onConfirmed={restore.submitConfirmation}
        onBack={restore.cancelConfirmation}
      />
    )
  }

  const header = (
    <ScreenHeader title={t("backup.restore.title")} onLeadingPress={isIdle ? onBack : undefined} />
  )
  const footer = isIdle && (
    <Button
      label={t("backup.restore.review.action")}
      isDisabled={headerFailure !== null}
      onPress={restore.requestRestore}
    />
  )
  // The key scrolls the progress, or a new failure, into view.
  return (
    <ScrollScreen key={phase} header={header} footer={footer}>
      {failure && <FailureNotice failure={failure} />}
      {isIdle ? (
        <ArchiveChoice archives={archives} selectedArchive={archive} onSelect={setArchive} />
      ) : (
        <TransferCard
          icon={archive.source.drive ? CloudDownload : FileLock}
          title={t("backup.transfer.restoring")}
          job={restore.job}
        />
      )}
      {!failure && <RestoreFacts />}
    </ScrollScreen>
  )
}

interface ArchiveChoiceProps {
  archives: UnlockedArchive[]
  selectedArchive: UnlockedArchive
  onSelect: (archive: UnlockedArchive) => void
}

function ArchiveChoice({ archives, selectedArchive, onSelect }: ArchiveChoiceProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const hasChoice = archives.length > 1

  return (
    <>
      <StatusCard
        icon={selectedArchive.source.drive ? CloudCheck : FileLock}
        title={t("backup.restore.review.title", { count: archives.length })}
        message={
          hasChoice
            ? t("backup.restore.review.choose")
            : describeArchive(selectedArchive.manifest, nowMs)
        }
      />
      {hasChoice && (
        <RowGroup>
          {archives.map((archive, index) => (
            <ChoiceRow
              key={index}
              role="radio"
              icon={History}
              title={formatDateTime(archive.manifest.createdAt, nowMs)}
              description={formatBytes(archive.manifest.sizeBytes)}
              isSelected={archive === selectedArchive}
              onPress={() => onSelect(archive)}
            />
          ))}
        </RowGroup>
      )}
    </>
  )
}

function RestoreFacts(): ReactElement {
  const { t } = useTranslation()
  const hasVault = useContext(UnlockedVaultContext) !== null
  const facts = [
    { name: hasVault ? "currentPin" : "archivePin", icon: KeyRound },
    { name: "chats", icon: MessageCircle },
    { name: "settings", icon: BellOff },
  ] as const

  return (
    <RowGroup title={t("backup.restore.review.heading")}>
      {facts.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`backup.restore.review.${name}.title`)}
          description={t(`backup.restore.review.${name}.description`)}
        />
      ))}
    </RowGroup>
  )
}
