import { Stack } from "@/navigators/stack"

import { ContactDetailsScreen } from "./details/ContactDetailsScreen"
import { EditContactScreen } from "./edit/EditContactScreen"
import { ContactsScreen } from "./list/ContactsScreen"

export const contactRoutes = (
  <>
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
    <Stack.Screen name="EditContact" component={EditContactScreen} />
  </>
)
