import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { LoadErrorState } from "@/components/EmptyState"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { SkeletonRows } from "@/components/Skeleton"
import { useBackButton } from "@/hooks/useBackButton"

import { BackupRows } from "./BackupRows"
import { BackupStatus } from "./BackupStatus"
import { CredentialNotices } from "./CredentialNotices"
import { type BackupTarget, useBackupActions } from "./useBackupActions"
import { useIsBackupMissing } from "./useIsBackupMissing"
import { FailureNotice } from "../FailureNotice"
import { RecoveryKeySetup } from "../recoveryKey/RecoveryKeySetup"
import { useBackupState } from "../useBackupState"

/** A backup that was asked for and has not started. `pin` is null until it is confirmed. */
interface BackupRequest {
  target: BackupTarget
  pin: string | null
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation()
  const { data: state, isPending, isError, refetch } = useBackupState()
  const isMissing = useIsBackupMissing(state)
  const actions = useBackupActions()
  const [request, setRequest] = useState<BackupRequest | null>(null)
  const requestBackup = (target: BackupTarget): void => setRequest({ target, pin: null })
  const cancelRequest = (): void => setRequest(null)
  useBackButton(cancelRequest, request?.pin === null)

  function startBackup(target: BackupTarget, pin: string): void {
    setRequest(null)
    actions.backUp[target].run(pin)
  }

  if (request) {
    const { target, pin } = request
    if (pin !== null) {
      return <RecoveryKeySetup onDone={() => startBackup(target, pin)} onBack={cancelRequest} />
    }
    return (
      <ConfirmPinEntry
        message={t("backup.pinReason")}
        onConfirmed={(confirmation) => {
          if (state?.isRecoveryKeyOffered) startBackup(target, confirmation.pin)
          else setRequest({ target, pin: confirmation.pin })
        }}
        onBack={cancelRequest}
      />
    )
  }

  // The key scrolls a new failure into view.
  return (
    <ScrollScreen key={actions.failure?.status} header={<ScreenHeader title={t("backup.title")} />}>
      {isPending && <SkeletonRows />}
      {isError && <LoadErrorState onRetry={refetch} />}
      {state && (
        <>
          {actions.failure && <FailureNotice failure={actions.failure} />}
          {!actions.failure && !actions.job.isRunning && !isMissing && (
            <CredentialNotices state={state} />
          )}
          <BackupStatus
            state={state}
            isMissing={isMissing}
            actions={actions}
            onBackUp={requestBackup}
          />
          <BackupRows
            state={state}
            isMissing={isMissing}
            actions={actions}
            onBackUp={requestBackup}
          />
        </>
      )}
    </ScrollScreen>
  )
}
