import { Stack } from "@/navigators/stack"

import { KeysMissingScreen } from "./KeysMissingScreen"
import { LockScreen } from "./LockScreen"

export const lockRoutes = (
  <Stack.Screen name="Lock" component={LockScreen} options={{ animation: "fade" }} />
)

export const keysMissingRoutes = <Stack.Screen name="KeysMissing" component={KeysMissingScreen} />
