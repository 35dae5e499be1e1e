import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { parseInviteCode } from "@/core/chat/invites/inviteCode"
import { redeemInvite, type RedeemResult } from "@/core/chat/invites/redeemInvite"
import type { RelayFailure } from "@/core/chat/types"
import { type Action, useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"
import { waitForPaint } from "@/hooks/waitForPaint"
import { useStackNavigation } from "@/navigators/stack"

interface FormState {
  code: string
  codeError?: string
  relayFailure?: RelayFailure
}

interface EnterCodeForm extends FormState {
  /** Reduces a link or a whole invitation to its code. */
  changeCode: (text: string) => void
  pasteCode: () => void
  redemption: Action<void>
}

export function useEnterCodeForm(initialCode: string, displayName: string): EnterCodeForm {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const [state, setState] = useState<FormState>({ code: initialCode })
  const { clipboard, haptics } = vault.services

  function showResult(result: RedeemResult): void {
    switch (result.status) {
      case "paired":
        if (!navigation.isFocused()) return
        return navigation.replace("Conversation", { contactId: result.contactId })
      case "offline":
      case "rateLimited":
      case "moved":
      case "revoked":
        return setState(({ code }) => ({ code, relayFailure: result }))
      default:
        return showCodeError(t(`chat.enterCode.errors.${result.status}`))
    }
  }

  function showCodeError(codeError: string): void {
    setState(({ code }) => ({ code, codeError }))
  }

  const pasting = useAction(async () => {
    const code = parseInviteCode(await clipboard.getText())
    if (code) setState({ code })
    else showCodeError(t("chat.enterCode.emptyClipboard"))
  })
  const redemption = useAction(async () => {
    Keyboard.dismiss()
    await waitForPaint()
    const result = await redeemInvite(vault, state.code, displayName)
    haptics.playEffect(result.status === "paired" ? "success" : "failure")
    showResult(result)
  })

  return {
    ...state,
    changeCode: (text) => setState({ code: parseInviteCode(text) ?? text }),
    pasteCode: pasting.run,
    redemption,
  }
}
