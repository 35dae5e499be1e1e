export type ChatRouteParams = { Conversation: { contactId: string } }
