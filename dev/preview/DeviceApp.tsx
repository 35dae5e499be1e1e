import { type ReactElement, useEffect, useState } from "react"

import { App } from "@/App"
import { showNotificationsOnWake } from "@/core/notifications/notifications"

import { createPreviewDevice, type PreviewDevice } from "./createPreviewDevice"
import { createDeviceControls } from "./deviceControls"
import { SystemPromptDialog } from "./SystemPromptDialog"

/** One phone: the real app over stand-ins, and the system prompts that those raise. */
export function DeviceApp({ deviceName }: { deviceName: string }): ReactElement | null {
  const [device, setDevice] = useState<PreviewDevice | null>(null)

  useEffect(() => {
    void createPreviewDevice(deviceName).then((createdDevice) => {
      window.previewDevice = createdDevice
      window.previewControls = createDeviceControls(createdDevice)
      showNotificationsOnWake(createdDevice.services)
      setDevice(createdDevice)
    })
  }, [deviceName])

  if (!device) return null
  return (
    <>
      <App services={device.services} />
      <SystemPromptDialog promptHandler={device.promptHandler} />
    </>
  )
}
