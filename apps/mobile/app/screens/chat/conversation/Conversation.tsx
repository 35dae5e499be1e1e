import { type ReactElement, useMemo, useRef, useState } from "react"

import type { UnreadMarker } from "@/core/chat/messages/unread"
import type { ChatContact, Message } from "@/core/chat/types"
import { SaveToAlbumSheet } from "@/screens/attachments/SaveToAlbumSheet"

import { useUnavailableState } from "../chatQueries"
import type { ComposerTarget } from "../composer/useComposer"
import { getContactName } from "../describeMessage"
import { ConversationContext, type ConversationValue, type MenuTarget } from "./ConversationContext"
import { ConversationFooter } from "./ConversationFooter"
import { KeyboardOffsetView } from "./KeyboardOffsetView"
import { useOpenLink } from "./useOpenLink"
import { useRunCommand } from "./useRunCommand"
import { Composer } from "../composer/Composer"
import { History } from "../history/History"
import type { HistoryScroller } from "../history/useHistoryScroll"
import { MessageMenu } from "../menu/MessageMenu"

export interface InitialPosition {
  anchor: number
  unreadMarker: UnreadMarker | null
}

interface ConversationProps {
  contact: ChatContact
  initialPosition: InitialPosition
}

/** Connects the history, the composer and the message menu. */
export function Conversation({ contact, initialPosition }: ConversationProps): ReactElement {
  const historyRef = useRef<HistoryScroller>(null)
  const [unreadMarker, setUnreadMarker] = useState(initialPosition.unreadMarker)
  const [composerTarget, setComposerTarget] = useState<ComposerTarget | null>(null)
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null)
  const [savingMessage, setSavingMessage] = useState<Message | null>(null)
  const contactName = getContactName(contact)
  const isReadOnly = useUnavailableState() !== null || contact.disconnected
  const openLink = useOpenLink()
  const runCommand = useRunCommand({
    contactName,
    onCompose: setComposerTarget,
    onSave: setSavingMessage,
  })
  const conversation = useMemo(
    (): ConversationValue => ({
      contactName,
      isReadOnly,
      runCommand,
      openLink,
      openMenu: setMenuTarget,
      scrollToMessage: (sequence) => historyRef.current?.scrollToMessage(sequence),
    }),
    [contactName, isReadOnly, openLink, runCommand],
  )

  function handleSent(): void {
    setComposerTarget(null)
    setUnreadMarker(null)
    historyRef.current?.scrollToLatest()
  }

  return (
    <ConversationContext value={conversation}>
      <KeyboardOffsetView>
        <History
          ref={historyRef}
          contactId={contact.id}
          initialAnchor={initialPosition.anchor}
          unreadMarker={unreadMarker}
        />
        <ConversationFooter hasEnded={contact.disconnected}>
          <Composer
            contact={contact}
            target={composerTarget}
            onClearTarget={() => setComposerTarget(null)}
            onSent={handleSent}
          />
        </ConversationFooter>
      </KeyboardOffsetView>
      {menuTarget && <MessageMenu target={menuTarget} onClose={() => setMenuTarget(null)} />}
      {savingMessage && (
        <SaveToAlbumSheet message={savingMessage} onClose={() => setSavingMessage(null)} />
      )}
    </ConversationContext>
  )
}
