import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { type BackupState, getBackupState } from "@/core/backup/backupState"
import { setRecoveryKey } from "@/core/backup/recoveryKeySettings"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useVault } from "@/hooks/useVault"
import type { RouteProps } from "@/navigators/stack"

import { RecoveryKeyCard } from "./RecoveryKeyCard"
import { RecoveryKeySetup } from "./RecoveryKeySetup"

/** After the PIN, displays the vault's recovery key or sets one up. */
export function RecoveryKeyScreen({ navigation }: RouteProps<"RecoveryKey">): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  // Read once, so that the content does not change while the screen closes.
  const [state, setState] = useState<BackupState | null>(null)
  const reveal = useAction(async () => setState(await getBackupState(vault)))
  const closeScreen = (): void => navigation.goBack()

  const turnOff = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("backup.recoveryKey.turnOff.title"),
      message: t("backup.recoveryKey.turnOff.message"),
      confirmLabel: t("backup.recoveryKey.turnOff.confirm"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await setRecoveryKey(vault, null)
    closeScreen()
  })

  if (!state) {
    return (
      <ConfirmPinEntry
        message={t("backup.recoveryKey.pinReason")}
        onConfirmed={() => reveal.run()}
        onBack={closeScreen}
      />
    )
  }
  if (state.recoveryKey === null)
    return <RecoveryKeySetup onDone={closeScreen} onBack={closeScreen} />
  return (
    <ScrollScreen
      header={<ScreenHeader title={t("backup.recoveryKey.title")} />}
      footer={
        <Button
          label={t("backup.recoveryKey.turnOff.action")}
          variant="plain"
          onPress={turnOff.run}
        />
      }
    >
      <RecoveryKeyCard
        recoveryKey={state.recoveryKey}
        title={t("backup.recoveryKey.display.savedTitle")}
        message={t("backup.recoveryKey.display.savedMessage")}
      />
    </ScrollScreen>
  )
}
