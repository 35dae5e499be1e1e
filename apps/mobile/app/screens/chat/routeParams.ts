export type ChatRouteParams = {
  Conversation: { contactId: string }
  ChatContactDetails: { contactId: string }
  Invite: undefined
  /** `code` comes from an invite link. */
  EnterCode: { code: string } | undefined
}
