import { useQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"

import { LoadErrorState } from "@/components/EmptyState"
import { Screen } from "@/components/layout/Screen"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { getUnreadMarker } from "@/core/chat/messages/unread"
import type { VaultContext } from "@/core/session/context"
import { useVault } from "@/hooks/useVault"
import type { RouteProps } from "@/navigators/stack"
import { AttachmentHost } from "@/screens/attachments/AttachmentHost"

import { useChatContact } from "../chatQueries"
import { getContactName } from "../describeMessage"
import { Conversation, type InitialPosition } from "./Conversation"
import { ConversationHeader } from "./ConversationHeader"
import { getLatestAnchor } from "../history/historyRange"

export function ConversationScreen({ route }: RouteProps<"Conversation">): ReactElement {
  const { contactId } = route.params
  const vault = useVault()
  const contactQuery = useChatContact(contactId)
  const positionQuery = useQuery({
    // Not a `ChangeKey`: the unread marker must stay after the messages are marked read.
    queryKey: ["initialPosition", route.key, contactId],
    queryFn: () => getInitialPosition(vault, contactId),
  })
  const failedQuery = [contactQuery, positionQuery].find(({ isError }) => isError)
  const contact = contactQuery.data

  if (!contact || !positionQuery.data) {
    return (
      <Screen hasBackdrop={false}>
        <ScreenHeader />
        {failedQuery && <LoadErrorState onRetry={failedQuery.refetch} />}
      </Screen>
    )
  }
  return (
    <Screen hasBackdrop={false}>
      <ConversationHeader contact={contact} />
      <AttachmentHost key={contactId} contactName={getContactName(contact)}>
        <Conversation contact={contact} initialPosition={positionQuery.data} />
      </AttachmentHost>
    </Screen>
  )
}

async function getInitialPosition(
  vault: VaultContext,
  contactId: string,
): Promise<InitialPosition> {
  const latestAnchor = await getLatestAnchor(vault, contactId)
  const unreadMarker = await getUnreadMarker(vault, contactId)
  return { unreadMarker, anchor: unreadMarker?.sequence ?? latestAnchor }
}
