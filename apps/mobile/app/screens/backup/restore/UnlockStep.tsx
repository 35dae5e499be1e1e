import CloudDownload from "lucide-react-native/icons/cloud-download"
import FileLock from "lucide-react-native/icons/file-lock"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Sheet } from "@/components/overlays/Sheet"
import { PinEntry } from "@/components/pin/PinEntry"
import type { ArchiveCredentials } from "@/core/backup/archive/manifest"
import type { ChosenSources } from "@/core/backup/restore/chooseSources"
import { unlockArchives, type UnlockedArchive } from "@/core/backup/restore/unlockArchives"
import { useBackButton } from "@/hooks/useBackButton"
import { useSession } from "@/hooks/useSession"

import { RecoveryKeyEntry } from "../recoveryKey/RecoveryKeyEntry"

interface UnlockStepProps {
  chosen: ChosenSources
  onUnlocked: (archives: UnlockedArchive[]) => void
  onBack: () => void
}

type Prompt = { name: "pin" } | { name: "noMatch" | "recoveryKey"; pin: string }

/**
 * Asks for the PIN, and for the recovery key where one is needed. A file says that it needs one.
 * For Drive the key is offered after every miss, since asking for it would reveal that the account
 * holds a backup.
 */
export function UnlockStep({ chosen, onUnlocked, onBack }: UnlockStepProps): ReactElement {
  const { t } = useTranslation()
  const { device } = useSession()
  const [prompt, setPrompt] = useState<Prompt>({ name: "pin" })
  // Outlives `prompt`, so that trying another PIN does not mean typing the key again.
  const [recoveryKey, setRecoveryKey] = useState(chosen.knownRecoveryKey)
  const showPinPrompt = (): void => setPrompt({ name: "pin" })
  useBackButton(onBack, prompt.name === "pin")

  async function tryCredentials(credentials: ArchiveCredentials): Promise<boolean> {
    const result = await unlockArchives(device, chosen.sources, credentials)
    if (result.status === "accepted") onUnlocked(result.value)
    return result.status === "accepted"
  }

  async function submitPin(pin: string): Promise<string | null> {
    const isKeyRequired = chosen.status === "file" && chosen.sources[0].header.usesRecoveryKey
    if (isKeyRequired && recoveryKey === null) {
      setPrompt({ name: "recoveryKey", pin })
      return null
    }
    if ((await tryCredentials({ pin, recoveryKey })) || device.throttle.getLockout()) return null
    if (chosen.status === "file" && !isKeyRequired) return t("backup.restore.noMatch.title")
    setPrompt({ name: "noMatch", pin })
    return null
  }

  async function submitRecoveryKey(pin: string, typedKey: string): Promise<string | null> {
    setRecoveryKey(typedKey)
    if (await tryCredentials({ pin, recoveryKey: typedKey })) return null
    // The PIN screen displays the countdown.
    if (device.throttle.getLockout()) showPinPrompt()
    return t("backup.recoveryKey.entry.cannotDecrypt")
  }

  if (prompt.name === "recoveryKey") {
    return (
      <RecoveryKeyEntry
        message={t("backup.recoveryKey.entry.restoreMessage")}
        onSubmit={(typedKey) => submitRecoveryKey(prompt.pin, typedKey)}
        onBack={showPinPrompt}
      />
    )
  }
  return (
    <>
      <PinEntry
        icon={chosen.status === "drive" ? CloudDownload : FileLock}
        title={t("backup.restore.pin.title")}
        message={t("backup.restore.pin.message")}
        onSubmit={submitPin}
        onBack={onBack}
      />
      {prompt.name === "noMatch" && (
        <NoMatchSheet
          message={t(`backup.restore.noMatch.${chosen.status}`)}
          onRetry={showPinPrompt}
          onEnterKey={() => setPrompt({ name: "recoveryKey", pin: prompt.pin })}
        />
      )}
    </>
  )
}

interface NoMatchSheetProps {
  message: string
  onRetry: () => void
  onEnterKey: () => void
}

function NoMatchSheet({ message, onRetry, onEnterKey }: NoMatchSheetProps): ReactElement {
  const { t } = useTranslation()
  const footer = (
    <>
      <Button label={t("backup.restore.noMatch.retry")} onPress={onRetry} />
      <Button
        label={t("backup.restore.noMatch.enterKey")}
        variant="secondary"
        onPress={onEnterKey}
      />
    </>
  )

  return (
    <Sheet
      title={t("backup.restore.noMatch.title")}
      message={message}
      footer={footer}
      onDismiss={onRetry}
    />
  )
}
