import { Emitter } from "@/core/async/Emitter"
import type { AppLifecycle, LifecycleState } from "@/services/appLifecycle"

export class FakeAppLifecycle extends Emitter<LifecycleState> implements AppLifecycle {
  private state: LifecycleState = "active"

  getState(): LifecycleState {
    return this.state
  }

  setState(state: LifecycleState): void {
    this.state = state
    this.emit(state)
  }
}
