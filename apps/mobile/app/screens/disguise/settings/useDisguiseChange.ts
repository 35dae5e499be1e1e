import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { changeDisguise } from "@/core/disguise/changeDisguise"
import type { VaultContext } from "@/core/session/context"
import type { Disguise } from "@/core/settings/deviceSettings"
import { type Action, useAction } from "@/hooks/useAction"
import { type ConfirmOptions, useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { i18n } from "@/i18n/i18n"
import { useStackNavigation } from "@/navigators/stack"

/** Says what will happen, then switches to `disguise` and returns to the list of disguises. */
export function useDisguiseChange(disguise: Disguise): Action<void> {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  return useAction(async () => {
    Keyboard.dismiss()
    if (!(await confirmAction(describeChange(vault, disguise)))) return
    const { status } = await changeDisguise(vault, disguise)
    navigation.popTo("DisguiseSettings")

    if (status === "iconUnchanged") {
      showToast({ message: t("disguise.confirmation.iconFailed"), tone: "danger" })
    } else {
      const name = t(`disguise.names.${disguise}`)
      const outcome = disguise === "none" ? "turnedOff" : "turnedOn"
      showToast({ message: t(`disguise.confirmation.${outcome}`, { name }), tone: "success" })
    }
  })
}

function describeChange({ services, settings }: VaultContext, disguise: Disguise): ConfirmOptions {
  const name = i18n.t(disguise === "none" ? "common.appName" : `disguise.names.${disguise}`)
  const iconNotice = services.launcher.canChangeName
    ? i18n.t("disguise.confirmation.withNameChange", { name })
    : i18n.t("disguise.confirmation.withoutNameChange")

  if (disguise === "none") {
    return {
      title: i18n.t("disguise.confirmation.turnOffTitle"),
      message: iconNotice,
      confirmLabel: i18n.t("disguise.confirmation.turnOff"),
    }
  }

  const paragraphs = [
    iconNotice,
    disguise === "calculator" && i18n.t("disguise.confirmation.calculatorLockout"),
    settings.getValue().notificationsEnabled && i18n.t("disguise.confirmation.notifications"),
  ]
  return {
    title: i18n.t("disguise.confirmation.turnOnTitle"),
    message: paragraphs.filter(Boolean).join("\n\n"),
    confirmLabel: i18n.t("disguise.confirmation.turnOn", { name }),
  }
}
