import { Stack } from "@/navigators/stack"

import { AppearanceScreen } from "./appearance/AppearanceScreen"
import { ChangePinScreen } from "./ChangePinScreen"
import { DecoyScreen } from "./decoy/DecoyScreen"
import { RemoveDecoyScreen } from "./decoy/RemoveDecoyScreen"
import { SetDecoyPinScreen } from "./decoy/SetDecoyPinScreen"
import { EmergencyClearScreen } from "./emergencyClear/EmergencyClearScreen"
import { EnableBiometricsScreen } from "./EnableBiometricsScreen"
import { PanicShakeScreen } from "./panicShake/PanicShakeScreen"
import { ProtectionScreen } from "./ProtectionScreen"
import { StorageScreen } from "./StorageScreen"

export const settingsRoutes = (
  <>
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="EnableBiometrics" component={EnableBiometricsScreen} />
    <Stack.Screen name="Decoy" component={DecoyScreen} />
    <Stack.Screen name="SetDecoyPin" component={SetDecoyPinScreen} />
    <Stack.Screen name="RemoveDecoy" component={RemoveDecoyScreen} />
    <Stack.Screen name="PanicShake" component={PanicShakeScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="Protection" component={ProtectionScreen} />
    <Stack.Screen name="EmergencyClear" component={EmergencyClearScreen} />
  </>
)
