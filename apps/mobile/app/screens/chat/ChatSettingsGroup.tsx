import CheckCheck from "lucide-react-native/icons/check-check"
import KeyRound from "lucide-react-native/icons/key-round"
import MessageCircleMore from "lucide-react-native/icons/message-circle-more"
import Radio from "lucide-react-native/icons/radio"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import { SwitchRow } from "@/components/rows/SwitchRow"
import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault, useVaultSettings } from "@/hooks/useVault"
import { NotificationsRow } from "@/screens/notifications/NotificationsRow"

import { useConnectionState, useUnavailableState } from "./chatQueries"

const PRIVACY_SWITCHES = [
  { name: "sendReadReceipts", icon: CheckCheck },
  { name: "sendTyping", icon: MessageCircleMore },
  { name: "sharePresence", icon: Radio },
] as const

export function ChatSettingsGroup(): ReactElement {
  const { t } = useTranslation()
  const settings = useVaultSettings()
  const update = useAction(useVault().settings.updateValue)

  return (
    <RowGroup title={t("common.tabs.chats")} footnote={t("chat.settings.footnote")}>
      {PRIVACY_SWITCHES.map(({ name, icon }) => (
        <SwitchRow
          key={name}
          icon={icon}
          title={t(`chat.settings.${name}`)}
          isOn={settings[name]}
          onChange={(isOn) => update.run({ [name]: isOn })}
        />
      ))}
      <NotificationsRow />
      <ResetKeysRow />
    </RowGroup>
  )
}

function ResetKeysRow(): ReactElement | null {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()
  const hasIdentity = useConnectionState() !== "idle"
  const isAvailable = useUnavailableState() === null
  const reset = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("chat.settings.resetTitle"),
      message: t("chat.settings.resetMessage"),
      confirmLabel: t("chat.settings.resetConfirm"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await resetChatKeys(vault)
    showToast({ message: t("chat.settings.resetDone") })
  })

  if (!hasIdentity || !isAvailable) return null
  return <Row icon={KeyRound} title={t("chat.settings.resetKeys")} onPress={reset.run} />
}
