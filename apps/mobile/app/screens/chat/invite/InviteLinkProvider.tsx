import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react"

import { parseInviteLink } from "@/core/chat/invites/inviteCode"
import { runInBackground } from "@/core/session/backgroundTask"
import { useIsAppActive, useServices } from "@/hooks/useSession"
import { useStackNavigation } from "@/navigators/stack"

interface PendingInvite {
  code: string
  markHandled: () => void
}

const PendingInviteContext = createContext<PendingInvite | null>(null)

/** Keeps the code of an opened invite link in memory until a vault is unlocked. */
export function InviteLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices()
  const [invite, setInvite] = useState<PendingInvite | null>(null)

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = url && parseInviteLink(url)
      if (code) setInvite({ code, markHandled: () => setInvite(null) })
    }

    runInBackground({ services }, services.linking.getInitialUrl().then(handleUrl))
    return services.linking.subscribe(handleUrl)
  }, [services])

  return <PendingInviteContext value={invite}>{children}</PendingInviteContext>
}

/** Opens Enter code for a pending link. Call it from a screen that is mounted while unlocked. */
export function useOpenInviteLink(): void {
  const invite = useContext(PendingInviteContext)
  const navigation = useStackNavigation()
  const { config } = useServices()
  // A link can arrive just before auto-lock runs, and the screen would be lost with the lock.
  const isAppActive = useIsAppActive()

  useEffect(() => {
    if (!invite || !isAppActive) return
    invite.markHandled()
    if (config.relayUrl === null) navigation.popTo("Tabs", { screen: "Chats" })
    else navigation.navigate("EnterCode", { code: invite.code })
  }, [config, invite, isAppActive, navigation])
}
