import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useDialogs } from "@/hooks/useDialogs"

/** Asks before the user leaves the chat with an unsent voice note. */
export function useLeaveConfirmation(hasVoiceNote: boolean): void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirmAction } = useDialogs()

  usePreventRemove(hasVoiceNote, ({ data }) => {
    const question = t("attachments.voice.leave", { returnObjects: true })
    void confirmAction({ ...question, isDestructive: true }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action)
    })
  })
}
