import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from "react"
import { Keyboard } from "react-native"

import { type Dialogs, DialogsContext, type MenuItem } from "@/hooks/useDialogs"

import { ConfirmSheet } from "./ConfirmSheet"
import { MenuSheet } from "./MenuSheet"
import { PromptSheet } from "./PromptSheet"

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  // `key` changes with each dialog, so that one never inherits the state of the one before.
  const [dialog, setDialog] = useState<{ key: number; sheet: ReactNode }>({ key: 0, sheet: null })

  const dialogs = useMemo((): Dialogs => {
    function openDialog<Answer>(
      renderSheet: (onAnswer: (answer: Answer) => void) => ReactNode,
    ): Promise<Answer> {
      Keyboard.dismiss()
      return new Promise((resolve) => {
        const sheet = renderSheet((answer) => {
          setDialog(({ key }) => ({ key, sheet: null }))
          resolve(answer)
        })
        setDialog(({ key }) => ({ key: key + 1, sheet }))
      })
    }

    return {
      confirmAction: (options) =>
        openDialog((onAnswer) => <ConfirmSheet {...options} onAnswer={onAnswer} />),
      promptText: (options) =>
        openDialog((onAnswer) => <PromptSheet {...options} onAnswer={onAnswer} />),
      showMenu(options) {
        const answer = openDialog<MenuItem | null>((onAnswer) => (
          <MenuSheet {...options} onAnswer={onAnswer} />
        ))
        void answer.then((item) => item?.onPress())
      },
    }
  }, [])

  return (
    <DialogsContext value={dialogs}>
      {children}
      <Fragment key={dialog.key}>{dialog.sheet}</Fragment>
    </DialogsContext>
  )
}
