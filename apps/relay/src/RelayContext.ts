import type { RelayServices } from "./services/createServices"
import type { ServiceContext } from "./services/ServiceContext"
import type { TaskTracker } from "./TaskTracker"
import type { Telemetry } from "./Telemetry"

/** What the routes and socket handlers of one node share. */
export interface RelayContext extends ServiceContext {
  services: RelayServices
  tasks: TaskTracker
  telemetry: Telemetry
}
