import type { Launcher } from "@/services/launcher"

import type { FakeSystem } from "./FakeSystem"

export class FakeLauncher implements Launcher {
  constructor(private readonly system: FakeSystem) {}

  async moveToBackground(): Promise<void> {
    this.system.appLifecycle.setState("background")
  }
}
