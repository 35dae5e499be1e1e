import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Text } from "@/components/Text"
import { type Disguise, DISGUISES } from "@/core/settings/deviceSettings"
import { useDeviceSettings, useServices } from "@/hooks/useSession"
import { useStackNavigation } from "@/navigators/stack"

import { DisguiseOption } from "./DisguiseOption"
import { useDisguiseChange } from "./useDisguiseChange"

export function DisguiseSettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const { haptics, launcher } = useServices()
  const { disguise: currentDisguise } = useDeviceSettings()
  const [selection, setSelection] = useState(currentDisguise)
  const platformLimit = launcher.canChangeName ? "withNameChange" : "withoutNameChange"

  function selectDisguise(disguise: Disguise): void {
    haptics.playEffect("selection")
    setSelection(disguise)
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("disguise.settings.title")} />}
      footer={selection !== currentDisguise && <ChangeAction disguise={selection} />}
    >
      <Text color="secondaryText">{t("disguise.settings.introduction")}</Text>
      <View role="radiogroup" style={styles.section}>
        {DISGUISES.map((disguise) => (
          <DisguiseOption
            key={disguise}
            disguise={disguise}
            isSelected={disguise === selection}
            isInUse={disguise === currentDisguise && disguise !== "none"}
            onPress={() => selectDisguise(disguise)}
          />
        ))}
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="overline">
          {t("disguise.settings.limits.title")}
        </Text>
        <Text variant="caption">{t(`disguise.settings.limits.${platformLimit}`)}</Text>
        <Text variant="caption">{t("disguise.settings.limits.content")}</Text>
      </View>
    </ScrollScreen>
  )
}

function ChangeAction({ disguise }: { disguise: Disguise }): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const change = useDisguiseChange("none")

  if (disguise === "none")
    return <Button label={t("disguise.settings.turnOff")} onPress={change.run} />
  return (
    <>
      <Text variant="caption" isCentered>
        {t("disguise.settings.rehearsalHint")}
      </Text>
      <Button
        label={t("disguise.settings.rehearse", { name: t(`disguise.names.${disguise}`) })}
        onPress={() => navigation.navigate("DisguiseRehearsal", { disguise })}
      />
    </>
  )
}

const styles = StyleSheet.create({ section: { gap: 10 } })
