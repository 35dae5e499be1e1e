import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack"
import type { ReactElement } from "react"

import { useStackOptions } from "../usePalette"

type RecordRouteParams = { List: undefined; Editor: { recordId: string } }

const Stack = createNativeStackNavigator<RecordRouteParams>()

interface RecordNavigatorProps {
  renderList: (openEditor: (recordId: string) => void) => ReactElement
  /** An unknown `recordId` starts a new record. */
  renderEditor: (recordId: string) => ReactElement
}

export function RecordNavigator({ renderList, renderEditor }: RecordNavigatorProps): ReactElement {
  const screenOptions = useStackOptions()

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="List">
        {({ navigation }: NativeStackScreenProps<RecordRouteParams, "List">) =>
          renderList((recordId) => navigation.navigate("Editor", { recordId }))
        }
      </Stack.Screen>
      <Stack.Screen name="Editor" getId={({ params }) => params.recordId}>
        {({ route }) => renderEditor(route.params.recordId)}
      </Stack.Screen>
    </Stack.Navigator>
  )
}
