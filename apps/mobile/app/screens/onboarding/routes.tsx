import { Stack } from "@/navigators/stack"

import { CreatePinScreen } from "./CreatePinScreen"
import { WelcomeScreen } from "./WelcomeScreen"

export const onboardingRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="CreatePin" component={CreatePinScreen} />
  </>
)
