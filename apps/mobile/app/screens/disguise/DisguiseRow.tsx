import VenetianMask from "lucide-react-native/icons/venetian-mask"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { useDeviceSettings } from "@/hooks/useSession"
import { useStackNavigation } from "@/navigators/stack"

export function DisguiseRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { disguise } = useDeviceSettings()

  return (
    <Row
      icon={VenetianMask}
      title={t("disguise.settings.title")}
      value={t(`disguise.names.${disguise}`)}
      onPress={() => navigation.navigate("DisguiseSettings")}
    />
  )
}
