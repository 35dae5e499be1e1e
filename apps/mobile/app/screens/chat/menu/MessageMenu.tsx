import { type ReactElement, useEffect } from "react"
import { Keyboard, StyleSheet, View } from "react-native"

import { Portal } from "@/components/overlays/Portal"
import type { Message } from "@/core/chat/types"
import { useServices } from "@/hooks/useSession"

import { useCurrentMessage } from "../chatQueries"
import { ActionList } from "./ActionList"
import { MENU_GAP, MenuLayer } from "./MenuLayer"
import { REACTION_BAR_HEIGHT, ReactionBar } from "./ReactionBar"
import {
  ConversationContext,
  type MenuTarget,
  type MessageCommand,
  useAllowedActions,
  useConversation,
} from "../conversation/ConversationContext"
import { MessageBubble } from "../message/MessageBubble"

interface MessageMenuProps {
  target: MenuTarget
  onClose: () => void
}

/** A copy of the bubble between its reactions and its actions, above the blurred conversation. */
export function MessageMenu(props: MessageMenuProps): ReactElement | null {
  const conversation = useConversation()
  const { haptics } = useServices()
  const message = useCurrentMessage(props.target.message)

  useEffect(() => {
    Keyboard.dismiss()
    haptics.playEffect("selection")
  }, [haptics])

  if (!message) return null
  return (
    <Portal>
      <ConversationContext value={conversation}>
        <MenuContent {...props} message={message} />
      </ConversationContext>
    </Portal>
  )
}

function MenuContent({
  target,
  message,
  onClose,
}: MessageMenuProps & { message: Message }): ReactElement {
  const { runCommand } = useConversation()
  const actions = useAllowedActions(message)
  const canReact = actions.includes("react")

  function selectCommand(command: MessageCommand): void {
    onClose()
    runCommand(command)
  }

  return (
    <MenuLayer
      anchorRef={target.bubbleRef}
      anchorOffset={canReact ? REACTION_BAR_HEIGHT + MENU_GAP : 0}
      alignment={message.direction === "out" ? "flex-end" : "flex-start"}
      onClose={onClose}
    >
      {canReact && (
        <ReactionBar
          message={message}
          onSelect={(emoji) => selectCommand({ action: "react", message, emoji })}
        />
      )}
      <View aria-hidden style={styles.bubble}>
        <MessageBubble message={message} isGroupStart onLongPress={onClose} />
      </View>
      <ActionList
        actions={actions.filter((action) => action !== "react")}
        onSelect={(action) => selectCommand({ action, message })}
      />
    </MenuLayer>
  )
}

const styles = StyleSheet.create({
  // A bubble that is too tall is cut off, so that the actions stay on screen.
  bubble: { flexShrink: 1, borderRadius: 6, overflow: "hidden", pointerEvents: "none" },
})
