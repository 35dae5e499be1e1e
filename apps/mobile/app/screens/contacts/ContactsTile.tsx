import Contact from "lucide-react-native/icons/contact"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ShortcutTile } from "@/components/ShortcutTile"
import { useStackNavigation } from "@/navigators/stack"

import { useContactCount } from "./queries"
import { useDeferredPick } from "./useAddContact"

export function ContactsTile(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { data: count } = useContactCount()
  useDeferredPick()

  function getSummary(): string {
    if (count === undefined) return t("common.loading")
    return count > 0 ? t("contacts.hiddenCount", { count }) : t("contacts.noneHidden")
  }

  return (
    <ShortcutTile
      icon={Contact}
      title={t("contacts.title")}
      summary={getSummary()}
      onPress={() => navigation.navigate("Contacts")}
    />
  )
}
