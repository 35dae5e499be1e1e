import type { ReactElement } from "react"

import type { PreviewDevice } from "./createPreviewDevice"

export function DevicePanel({
  onRelaunch,
}: {
  device: PreviewDevice
  onRelaunch: () => void
}): ReactElement {
  return <button onClick={onRelaunch}>Relaunch</button>
}
