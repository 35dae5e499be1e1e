/** What the composer tells each of its controls that sends an attachment. */
export interface SendTarget {
  contactId: string
  replyToId: string | null
  /** Called after each message has been queued. */
  onSent: () => void
}
