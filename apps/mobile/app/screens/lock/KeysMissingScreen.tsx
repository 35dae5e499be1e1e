import KeyRound from "lucide-react-native/icons/key-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Hero } from "@/components/Hero"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useSession } from "@/hooks/useSession"
import type { RouteProps } from "@/navigators/stack"

export function KeysMissingScreen({ navigation }: RouteProps<"KeysMissing">): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const { confirmAction } = useDialogs()

  const reset = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("unlock.keysMissing.resetTitle"),
      message: t("unlock.keysMissing.resetMessage"),
      confirmLabel: t("unlock.keysMissing.resetConfirm"),
      isDestructive: true,
    })
    if (isConfirmed) await session.resetStorage()
  })

  const footer = (
    <>
      <Button label={t("unlock.restore")} onPress={() => navigation.navigate("Restore")} />
      <Button
        variant="secondary"
        label={t("unlock.keysMissing.retry")}
        onPress={() => void session.loadStorage()}
      />
      <Button variant="plain" label={t("unlock.keysMissing.reset")} onPress={reset.run} />
    </>
  )
  return (
    <ScrollScreen footer={footer}>
      <Hero
        icon={KeyRound}
        title={t("unlock.keysMissing.title")}
        message={t("unlock.keysMissing.message")}
      />
    </ScrollScreen>
  )
}
