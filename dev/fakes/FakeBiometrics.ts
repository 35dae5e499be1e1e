import type { Biometrics } from "@/services/biometrics"

import type { FakeSystem } from "./FakeSystem"

export class FakeBiometrics implements Biometrics {
  constructor(private readonly system: FakeSystem) {}

  async deleteSecret(): Promise<void> {
    this.system.params.systemStorage.deleteItem("biometricSecret")
  }
}
