import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task"
import { defineTask } from "expo-task-manager"

import { PollingPushGateway, type PollingServices } from "@/core/notifications/PollingPushGateway"
import type { PushGateway } from "@/services/pushGateway"

const TASK_NAME = "poll-relay"
/** Android's minimum. Both systems treat it as a lower bound, and choose the time themselves. */
const POLL_INTERVAL_MINUTES = 15

/** Call at startup: the system can run the task in a process that shows no screen. */
export function createNativePushGateway(services: PollingServices): PushGateway {
  const gateway = new PollingPushGateway(services, setTaskScheduled)
  defineTask(TASK_NAME, () =>
    gateway.pollRelay().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )
  return gateway
}

function setTaskScheduled(isScheduled: boolean): Promise<void> {
  return isScheduled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: POLL_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME)
}
