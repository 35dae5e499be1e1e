import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"

import { ChatsScreen } from "@/screens/chat/ChatsScreen"
import { useOpenInviteLink } from "@/screens/chat/invite/InviteLinkProvider"
import { SettingsScreen } from "@/screens/settings/SettingsScreen"
import { VaultHomeScreen } from "@/screens/vault/VaultHomeScreen"

import type { TabParams } from "./stack"
import { TabBar } from "./TabBar"

const Tabs = createBottomTabNavigator<TabParams>()

export function TabNavigator(): ReactElement {
  useOpenInviteLink()

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="VaultHome" component={VaultHomeScreen} />
      <Tabs.Screen name="Chats" component={ChatsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  )
}
