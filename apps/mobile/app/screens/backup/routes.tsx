import { Stack } from "@/navigators/stack"

import { BackupScreen } from "./overview/BackupScreen"
import { RecoveryKeyScreen } from "./recoveryKey/RecoveryKeyScreen"
import { RestoreScreen } from "./restore/RestoreScreen"

export const backupRoutes = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
  </>
)

export const restoreRoutes = <Stack.Screen name="Restore" component={RestoreScreen} />
