import { useNavigation, usePreventRemove } from "@react-navigation/native"

import { type ConfirmOptions, useDialogs } from "./useDialogs"

/** While `isEnabled`, asks `question` before any button or gesture removes the screen. */
export function useLeaveConfirmation(
  isEnabled: boolean,
  question: ConfirmOptions,
  onLeave?: () => void,
): void {
  const navigation = useNavigation()
  const { confirmAction } = useDialogs()

  usePreventRemove(isEnabled, ({ data }) => {
    void confirmAction({ ...question, isDestructive: true }).then((isConfirmed) => {
      if (!isConfirmed) return
      onLeave?.()
      navigation.dispatch(data.action)
    })
  })
}
