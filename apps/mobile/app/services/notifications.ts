export interface Notifications {
  requestAccess(): Promise<boolean>
  /** Shows the app's only notification, "New message", in place of an earlier one. */
  showNewMessage(): Promise<void>
  dismissAll(): Promise<void>
}
