import type { Notifications } from "@/services/notifications"

import type { FakeSystem } from "./FakeSystem"

export class FakeNotifications implements Notifications {
  shownCount = 0

  constructor(private readonly system: FakeSystem) {}

  requestAccess(): Promise<boolean> {
    return this.system.requestPermission("notifications")
  }

  async showNewMessage(): Promise<void> {
    this.shownCount++
  }

  async dismissAll(): Promise<void> {
    this.shownCount = 0
  }
}
