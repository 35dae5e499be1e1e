import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import type { RouteProps } from "@/navigators/stack"

export function WelcomeScreen({ navigation }: RouteProps<"Welcome">): ReactElement {
  const { t } = useTranslation()
  const footer = (
    <Button label={t("unlock.createVault")} onPress={() => navigation.navigate("CreatePin")} />
  )

  return <ScrollScreen footer={footer}>{null}</ScrollScreen>
}
