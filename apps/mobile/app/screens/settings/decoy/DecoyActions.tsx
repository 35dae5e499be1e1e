import RefreshCw from "lucide-react-native/icons/refresh-cw"
import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useStackNavigation } from "@/navigators/stack"

const ACTION_ROUTES = { replace: "SetDecoyPin", remove: "RemoveDecoy" } as const

export function DecoyActions(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { confirmAction } = useDialogs()

  const confirmation = useAction(async (action: keyof typeof ACTION_ROUTES) => {
    const isConfirmed = await confirmAction({
      title: t(`settings.decoy.${action}Title`),
      message: t(`settings.decoy.${action}Message`),
      confirmLabel: t(`settings.decoy.${action}Confirm`),
      isDestructive: true,
    })
    if (isConfirmed) navigation.navigate(ACTION_ROUTES[action])
  })

  return (
    <RowGroup footnote={t("settings.decoy.footnote")}>
      <Row
        icon={RefreshCw}
        title={t("settings.decoy.replace")}
        onPress={() => confirmation.run("replace")}
      />
      <Row
        isDestructive
        icon={Trash2}
        title={t("settings.decoy.remove")}
        onPress={() => confirmation.run("remove")}
      />
    </RowGroup>
  )
}
