import type { Notifications } from "@/services/notifications"

import type { FakeSystem } from "./FakeSystem"

export class FakeNotifications implements Notifications {
  constructor(private readonly system: FakeSystem) {}

  requestAccess(): Promise<boolean> {
    return this.system.requestPermission("notifications")
  }
}
