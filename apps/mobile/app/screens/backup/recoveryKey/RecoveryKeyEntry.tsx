import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { parseRecoveryKey, RECOVERY_KEY_LENGTH } from "@/core/backup/recoveryKey"
import { useAction } from "@/hooks/useAction"
import { useBackButton } from "@/hooks/useBackButton"
import { useServices } from "@/hooks/useSession"
import { waitForPaint } from "@/hooks/waitForPaint"
import { typography } from "@/theme/typography"

/** Leaves room for a key that is pasted with the rest of a note. */
const MAX_TEXT_LENGTH = 500

interface RecoveryKeyEntryProps {
  message: string
  /** Receives a well-formed key. Resolves to the message that explains a refusal, or to null. */
  onSubmit: (recoveryKey: string) => Promise<string | null>
  onBack: () => void
}

/** A whole screen for typing or pasting a recovery key. */
export function RecoveryKeyEntry({
  message,
  onSubmit,
  onBack,
}: RecoveryKeyEntryProps): ReactElement {
  const { t } = useTranslation()
  const { clipboard, haptics, sodium } = useServices()
  const [field, setField] = useState<{ text: string; error?: string | null }>({ text: "" })
  useBackButton(onBack)

  async function submitText(): Promise<string | null> {
    const result = parseRecoveryKey(sodium, field.text)
    if (result.status === "mistyped") return t("backup.recoveryKey.entry.mistyped")
    if (result.status === "wrongLength") {
      const counts = { expectedCount: RECOVERY_KEY_LENGTH, characterCount: result.characterCount }
      return t("backup.recoveryKey.entry.wrongLength", counts)
    }
    await waitForPaint()
    return onSubmit(result.recoveryKey)
  }

  const paste = useAction(async () =>
    setField({ text: (await clipboard.getText()).slice(0, MAX_TEXT_LENGTH) }),
  )
  const submit = useAction(async () => {
    const error = await submitText()
    if (error !== null) haptics.playEffect("failure")
    setField(({ text }) => ({ text, error }))
  })

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("backup.recoveryKey.title")} onLeadingPress={onBack} />}
      footer={
        <Button
          label={t("common.continue")}
          isDisabled={field.text.trim() === ""}
          isBusy={submit.isPending}
          onPress={submit.run}
        />
      }
    >
      <Text color="secondaryText">{message}</Text>
      <TextField
        label={t("backup.recoveryKey.entry.label")}
        placeholder={t("backup.recoveryKey.entry.placeholder")}
        hint={t("backup.recoveryKey.entry.hint")}
        error={field.error}
        value={field.text}
        onChangeText={(text) => setField({ text })}
        onSubmitEditing={() => submit.run()}
        autoCapitalize="characters"
        autoFocus
        maxLength={MAX_TEXT_LENGTH}
        multiline
        returnKeyType="done"
        spellCheck={false}
        submitBehavior="blurAndSubmit"
        style={typography.code}
      />
      <Button
        label={t("backup.recoveryKey.entry.paste")}
        icon={ClipboardPaste}
        variant="secondary"
        onPress={paste.run}
      />
    </ScrollScreen>
  )
}
