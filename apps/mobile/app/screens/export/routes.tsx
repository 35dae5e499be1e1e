import { Stack } from "@/navigators/stack"

import { ExportScreen } from "./ExportScreen"

export const exportRoutes = <Stack.Screen name="Export" component={ExportScreen} />
