import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { PillButton } from "@/components/PillButton"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import type { RouteProps } from "@/navigators/stack"
import { typography } from "@/theme/typography"

import { DisplayNameField } from "./DisplayNameField"
import { RelayFailureNotice } from "./RelayFailureNotice"
import { useDisplayName } from "./useDisplayName"
import { useEnterCodeForm } from "./useEnterCodeForm"

export function EnterCodeScreen({ route }: RouteProps<"EnterCode">): ReactElement {
  const linkedCode = route.params?.code ?? ""
  // The key starts the form again when another link is opened over it.
  return <EnterCodeForm key={linkedCode} linkedCode={linkedCode} />
}

function EnterCodeForm({ linkedCode }: { linkedCode: string }): ReactElement {
  const { t } = useTranslation()
  const [displayName, setDisplayName] = useDisplayName()
  const form = useEnterCodeForm(linkedCode, displayName)
  const { isPending, run: redeemCode } = form.redemption

  const pasteButton = (
    <PillButton icon={ClipboardPaste} label={t("chat.enterCode.paste")} onPress={form.pasteCode} />
  )
  return (
    <ScrollScreen
      header={<ScreenHeader title={t("chat.enterCode.title")} actions={pasteButton} />}
      footer={
        <Button label={t("chat.enterCode.connect")} isBusy={isPending} onPress={redeemCode} />
      }
    >
      {form.relayFailure ? (
        <RelayFailureNotice {...form.relayFailure} />
      ) : (
        <Text color="secondaryText">
          {t(`chat.enterCode.${linkedCode ? "linkIntro" : "intro"}`)}
        </Text>
      )}
      <TextField
        label={t("chat.enterCode.label")}
        placeholder={t("chat.enterCode.placeholder")}
        value={form.code}
        error={form.codeError}
        autoCapitalize="characters"
        autoFocus={!linkedCode}
        keyboardType="ascii-capable"
        returnKeyType="done"
        maxFontSizeMultiplier={1.2}
        onChangeText={form.changeCode}
        style={styles.code}
      />
      <DisplayNameField value={displayName} onChangeText={setDisplayName} />
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  code: {
    minHeight: 72,
    fontFamily: typography.digits.fontFamily,
    fontSize: 26,
    letterSpacing: 2,
    textAlign: "center",
  },
})
