import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Notice } from "@/components/Notice"
import { describeLockout, describePinRefusal } from "@/components/pin/describePinRefusal"
import { TextField } from "@/components/TextField"
import { isValidPin, MAX_PIN_LENGTH } from "@/core/auth/pin"
import { runEmergencyClear } from "@/core/session/emergencyClear"
import { useAction } from "@/hooks/useAction"
import { useContentSummary } from "@/hooks/useContentSummary"
import { useLockout } from "@/hooks/useLockout"
import { useSession } from "@/hooks/useSession"
import { useVault } from "@/hooks/useVault"
import { waitForPaint } from "@/hooks/waitForPaint"
import { describeContent } from "@/i18n/describeContent"

import { DriveBackupGroup } from "./DriveBackupGroup"
import { useHasDecoy } from "../decoy/useHasDecoy"

export function EmergencyClearScreen(): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const vault = useVault()
  const lockout = useLockout()
  const [pinField, setPinField] = useState<{ pin: string; error?: string | null }>({ pin: "" })
  const [phrase, setPhrase] = useState("")
  const isPhraseTyped = phrase.trim().toUpperCase() === t("settings.emergencyClear.phrase")

  const wipe = useAction(async () => {
    await waitForPaint()
    const result = await runEmergencyClear(session, vault, pinField.pin)
    if (result.status === "wiped") return
    vault.services.haptics.playEffect("failure")
    setPinField({ pin: "", error: describePinRefusal(result) })
  })
  const activeLockout = wipe.isPending ? null : lockout

  const header = <ScreenHeader title={t("settings.emergencyClear.title")} />
  const footer = (
    <Button
      variant="danger"
      label={t("settings.emergencyClear.submit")}
      isDisabled={!isValidPin(pinField.pin) || !isPhraseTyped || activeLockout !== null}
      isBusy={wipe.isPending}
      onPress={wipe.run}
    />
  )
  return (
    <ScrollScreen hasBackdrop={false} header={header} footer={footer}>
      <LossWarning />
      <TextField
        secureTextEntry
        label={t("settings.emergencyClear.pin")}
        inputMode="numeric"
        maxLength={MAX_PIN_LENGTH}
        readOnly={activeLockout !== null}
        value={pinField.pin}
        error={activeLockout ? describeLockout(activeLockout) : pinField.error}
        onChangeText={(text) => setPinField({ pin: text.replace(/\D/g, "") })}
        style={styles.pin}
      />
      <TextField
        label={t("settings.emergencyClear.phraseLabel")}
        autoCapitalize="characters"
        returnKeyType="done"
        value={phrase}
        onChangeText={setPhrase}
        style={styles.phrase}
      />
      <DriveBackupGroup />
    </ScrollScreen>
  )
}

function LossWarning(): ReactElement {
  const { t } = useTranslation()
  const { data: summary } = useContentSummary()
  const { data: hasDecoy } = useHasDecoy()
  const content = summary && describeContent(summary)
  const warning = content
    ? t("settings.emergencyClear.warning", { content })
    : t("settings.emergencyClear.genericWarning")

  return (
    <Notice
      tone="danger"
      title={t("settings.emergencyClear.warningTitle")}
      message={hasDecoy ? t("settings.emergencyClear.decoyWarning", { warning }) : warning}
    />
  )
}

const styles = StyleSheet.create({ pin: { letterSpacing: 8 }, phrase: { letterSpacing: 1.5 } })
