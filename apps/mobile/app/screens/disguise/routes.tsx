import { Stack } from "@/navigators/stack"

import { DisguiseScreen } from "./DisguiseScreen"
import { PrefilledLockScreen } from "./PrefilledLockScreen"
import { DisguiseRehearsalScreen } from "./settings/DisguiseRehearsalScreen"
import { DisguiseSettingsScreen } from "./settings/DisguiseSettingsScreen"

export const disguiseRoutes = (
  <>
    <Stack.Screen name="Disguise" component={DisguiseScreen} />
    <Stack.Screen
      name="PrefilledLock"
      component={PrefilledLockScreen}
      options={{ animation: "none", gestureEnabled: false }}
    />
  </>
)

export const disguiseSettingsRoutes = (
  <>
    <Stack.Screen name="DisguiseSettings" component={DisguiseSettingsScreen} />
    <Stack.Screen
      name="DisguiseRehearsal"
      component={DisguiseRehearsalScreen}
      // On iOS, a stroke on the sketch pad would otherwise be taken for a swipe back.
      options={{ gestureEnabled: false }}
    />
  </>
)
