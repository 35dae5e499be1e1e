import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Notice } from "@/components/Notice"
import { PillButton } from "@/components/PillButton"
import { resetChatIdentity } from "@/core/chat/identity/resetIdentity"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useVault } from "@/hooks/useVault"

import type { UnavailableState } from "./chatQueries"

export function UnavailableNotice({ state }: { state: UnavailableState }): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const identityReset = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("chat.connection.startOverTitle"),
      message: t("chat.connection.startOverMessage"),
      confirmLabel: t("chat.connection.startOver"),
      isDestructive: true,
    })
    if (isConfirmed) await resetChatIdentity(vault)
  })

  return (
    <Notice
      title={t(`chat.connection.${state}.title`)}
      message={t(`chat.connection.${state}.message`)}
    >
      {state !== "unconfigured" && (
        <View style={styles.action}>
          <PillButton label={t("chat.connection.startOver")} onPress={identityReset.run} />
        </View>
      )}
    </Notice>
  )
}

const styles = StyleSheet.create({ action: { alignItems: "flex-start" } })
