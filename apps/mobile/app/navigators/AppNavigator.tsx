import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native"
import { type ReactElement, useMemo } from "react"

import type { LaunchStatus } from "@/core/session/launch"
import { useDeviceSettings } from "@/hooks/useSession"
import { backupRoutes, restoreRoutes } from "@/screens/backup/routes"
import { chatRoutes } from "@/screens/chat/routes"
import { contactRoutes } from "@/screens/contacts/routes"
import { disguiseRoutes, disguiseSettingsRoutes } from "@/screens/disguise/routes"
import { exportRoutes } from "@/screens/export/routes"
import { keysMissingRoutes, lockRoutes } from "@/screens/lock/routes"
import { onboardingRoutes } from "@/screens/onboarding/routes"
import { settingsRoutes } from "@/screens/settings/routes"
import { vaultRoutes } from "@/screens/vault/routes"
import { useTheme } from "@/theme/context"
import type { Theme } from "@/theme/theme"

import { Stack } from "./stack"
import { TabNavigator } from "./TabNavigator"

const unlockedRoutes = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {vaultRoutes}
    {contactRoutes}
    {chatRoutes}
    {settingsRoutes}
    {disguiseSettingsRoutes}
    {backupRoutes}
    {exportRoutes}
  </>
)

/** Holds only the routes of `status`, so no vault screen can be reached while it is locked. */
export function AppNavigator({ status }: { status: LaunchStatus | "unlocked" }): ReactElement {
  const { disguise } = useDeviceSettings()
  const theme = useTheme()
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === "locked" && disguise !== "none" && disguiseRoutes}
        {status === "locked" && lockRoutes}
        {status === "onboarding" && onboardingRoutes}
        {status === "keysMissing" && keysMissingRoutes}
        {status === "unlocked" && unlockedRoutes}
        {status !== "locked" && restoreRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  }
}
