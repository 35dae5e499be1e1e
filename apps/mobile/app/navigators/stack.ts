import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native"
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack"

import type { BackupRouteParams } from "@/screens/backup/routeParams"
import type { ChatRouteParams } from "@/screens/chat/routeParams"
import type { ContactRouteParams } from "@/screens/contacts/routeParams"
import type { DisguiseRouteParams } from "@/screens/disguise/routeParams"
import type { ExportRouteParams } from "@/screens/export/routeParams"
import type { LockRouteParams } from "@/screens/lock/routeParams"
import type { OnboardingRouteParams } from "@/screens/onboarding/routeParams"
import type { SettingsRouteParams } from "@/screens/settings/routeParams"
import type { VaultRouteParams } from "@/screens/vault/routeParams"

export type TabParams = { VaultHome: undefined; Chats: undefined; Settings: undefined }

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
} & BackupRouteParams &
  ChatRouteParams &
  ContactRouteParams &
  DisguiseRouteParams &
  ExportRouteParams &
  LockRouteParams &
  OnboardingRouteParams &
  SettingsRouteParams &
  VaultRouteParams

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>

export const Stack = createNativeStackNavigator<RouteParams>()

export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation()
}
