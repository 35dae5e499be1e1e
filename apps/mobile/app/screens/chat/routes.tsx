import { Stack } from "@/navigators/stack"

import { ConversationScreen } from "./conversation/ConversationScreen"
import { ChatContactDetailsScreen } from "./details/ChatContactDetailsScreen"
import { EnterCodeScreen } from "./invite/EnterCodeScreen"
import { InviteScreen } from "./invite/InviteScreen"

export const chatRoutes = (
  <>
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      // From iOS 26 a swipe anywhere goes back by default, which would override swipe to reply.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="ChatContactDetails" component={ChatContactDetailsScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </>
)
