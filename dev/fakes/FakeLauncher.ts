import type { Launcher } from "@/services/launcher"

import type { FakeSystem } from "./FakeSystem"

const STORAGE_KEY = "launcherIcons"
const INSTALLED_ICONS = ["none"]

/** Behaves like Android's aliases: any number can be enabled, including zero. */
export class FakeLauncher implements Launcher {
  canChangeName = true

  constructor(private readonly system: FakeSystem) {}

  async listEnabledIcons(): Promise<string[]> {
    const storedNames = this.system.params.systemStorage.getItem(STORAGE_KEY)
    return storedNames?.split(",").filter(Boolean) ?? INSTALLED_ICONS
  }

  async enableIcon(name: string): Promise<void> {
    this.saveIcons([...new Set(await this.listEnabledIcons()).add(name)])
  }

  async disableIcon(name: string): Promise<void> {
    this.saveIcons((await this.listEnabledIcons()).filter((enabledName) => enabledName !== name))
  }

  async moveToBackground(): Promise<void> {
    this.system.appLifecycle.setState("background")
  }

  private saveIcons(names: string[]): void {
    this.system.params.systemStorage.setItem(STORAGE_KEY, names.join(","))
  }
}
