import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { LoadErrorState } from "@/components/EmptyState"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { PillButton } from "@/components/PillButton"
import { RowGroup } from "@/components/rows/RowGroup"
import { listOpenInvites } from "@/core/chat/invites/invites"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useSession"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

import { useChatSummaries } from "../chatQueries"
import { CreateInviteForm } from "./CreateInviteForm"
import { InviteCard } from "./InviteCard"
import { OpenInviteRow } from "./OpenInviteRow"

export function InviteScreen(): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const nowMs = useNow()
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const query = useQuery({ queryKey: ["invites"], queryFn: () => listOpenInvites(vault) })
  const invites = query.data?.filter(({ expiresAt }) => expiresAt > nowMs) ?? []
  const selectedInvite = invites.find(({ id }) => id === selectedId)
  const otherInvites = invites.filter((invite) => invite !== selectedInvite)
  useOpenChatOnRedemption(selectedId)

  const newCodeButton = selectedInvite && (
    <PillButton icon={Plus} label={t("chat.invite.newCode")} onPress={() => setSelectedId(null)} />
  )
  // The key scrolls back to the top when another code is selected.
  return (
    <ScrollScreen
      key={selectedInvite?.id}
      header={<ScreenHeader title={t("chat.invite.title")} actions={newCodeButton} />}
    >
      {selectedInvite ? (
        <InviteCard invite={selectedInvite} nowMs={nowMs} />
      ) : (
        <CreateInviteForm
          openInviteCount={invites.length}
          onCreated={({ id }) => setSelectedId(id)}
        />
      )}
      {query.isError && <LoadErrorState onRetry={query.refetch} />}
      {otherInvites.length > 0 && (
        <RowGroup title={t(`chat.invite.${selectedInvite ? "otherOpenCodes" : "openCodes"}`)}>
          {otherInvites.map((invite) => (
            <OpenInviteRow
              key={invite.id}
              invite={invite}
              nowMs={nowMs}
              onPress={() => setSelectedId(invite.id)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  )
}

function useOpenChatOnRedemption(inviteId: string | null): void {
  const navigation = useStackNavigation()
  const { haptics } = useServices()
  const isFocused = useIsFocused()
  const summary = useChatSummaries().data?.find(({ contact }) => contact.inviteId === inviteId)
  const contactId = summary?.contact.id

  useEffect(() => {
    if (!contactId || !isFocused) return
    haptics.playEffect("success")
    navigation.replace("Conversation", { contactId })
  }, [contactId, haptics, isFocused, navigation])
}
