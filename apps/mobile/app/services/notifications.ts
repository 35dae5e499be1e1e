export interface Notifications {
  requestAccess(): Promise<boolean>
}
