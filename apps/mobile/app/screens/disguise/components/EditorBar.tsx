import { useNavigation } from "@react-navigation/native"
import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SystemButton, SystemIconButton } from "./SystemButton"
import { BackBar } from "./TitleBar"

interface EditorBarProps {
  deleteLabel: string
  canDelete: boolean
  onDelete: () => void
}

/** Editors save every change, so both Back and Done only close the screen. */
export function EditorBar({ deleteLabel, canDelete, onDelete }: EditorBarProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function deleteAndClose(): void {
    onDelete()
    navigation.goBack()
  }

  return (
    <BackBar>
      <SystemIconButton
        icon={Trash2}
        label={deleteLabel}
        disabled={!canDelete}
        onPress={deleteAndClose}
      />
      <SystemButton label={t("common.done")} onPress={() => navigation.goBack()} />
    </BackBar>
  )
}
