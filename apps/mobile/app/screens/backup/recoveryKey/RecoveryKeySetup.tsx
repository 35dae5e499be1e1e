import KeyRound from "lucide-react-native/icons/key-round"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Hero } from "@/components/Hero"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Text } from "@/components/Text"
import { proposeRecoveryKey, setRecoveryKey } from "@/core/backup/recoveryKeySettings"
import { useAction } from "@/hooks/useAction"
import { useBackButton } from "@/hooks/useBackButton"
import { useVault } from "@/hooks/useVault"

import { RecoveryKeyCard } from "./RecoveryKeyCard"
import { RecoveryKeyEntry } from "./RecoveryKeyEntry"

interface RecoveryKeySetupProps {
  /** Called once a key has been typed back, or declined. */
  onDone: () => void
  onBack: () => void
}

/** Explains the choice, displays a new key, and turns it on once it has been typed back. */
export function RecoveryKeySetup({ onDone, onBack }: RecoveryKeySetupProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const [proposedKey, setProposedKey] = useState<string | null>(null)
  const create = useAction(async () => setProposedKey(await proposeRecoveryKey(vault)))
  const decline = useAction(() => setRecoveryKey(vault, null).then(onDone))
  useBackButton(onBack, proposedKey === null)

  if (proposedKey !== null) {
    return (
      <ProposedKey proposedKey={proposedKey} onDone={onDone} onBack={() => setProposedKey(null)} />
    )
  }

  const footer = (
    <>
      <Button label={t("backup.recoveryKey.offer.create")} onPress={create.run} />
      <Button
        label={t("backup.recoveryKey.offer.decline")}
        variant="plain"
        isBusy={decline.isPending}
        onPress={decline.run}
      />
    </>
  )
  return (
    <ScrollScreen header={<ScreenHeader onLeadingPress={onBack} />} footer={footer}>
      <Hero
        icon={KeyRound}
        title={t("backup.recoveryKey.offer.title")}
        message={t("backup.recoveryKey.offer.message")}
      />
      <Text variant="caption" isCentered>
        {t("backup.recoveryKey.offer.warning")}
      </Text>
    </ScrollScreen>
  )
}

function ProposedKey({
  proposedKey,
  onDone,
  onBack,
}: RecoveryKeySetupProps & { proposedKey: string }): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const [isConfirming, setIsConfirming] = useState(false)
  useBackButton(onBack, !isConfirming)

  async function confirmKey(typedKey: string): Promise<string | null> {
    if (typedKey !== proposedKey) return t("backup.recoveryKey.entry.otherKey")
    await setRecoveryKey(vault, proposedKey)
    onDone()
    return null
  }

  if (isConfirming) {
    return (
      <RecoveryKeyEntry
        message={t("backup.recoveryKey.entry.confirmMessage")}
        onSubmit={confirmKey}
        onBack={() => setIsConfirming(false)}
      />
    )
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t("backup.recoveryKey.title")} onLeadingPress={onBack} />}
      footer={
        <Button
          label={t("backup.recoveryKey.display.next")}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <RecoveryKeyCard
        recoveryKey={proposedKey}
        title={t("backup.recoveryKey.display.title")}
        message={t("backup.recoveryKey.display.message")}
      />
    </ScrollScreen>
  )
}
