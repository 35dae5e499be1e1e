import { type ReactElement, useEffect, useRef, useState } from "react"

import type { DeviceControls } from "./deviceControls"
import { DevicePanel } from "./DevicePanel"

const POLL_INTERVAL_MS = 300

/** The wide-window view: framed phones, each beside the controls of its stand-ins. */
export function Workbench({ deviceName }: { deviceName: string }): ReactElement {
  const [hasSecondPhone, setHasSecondPhone] = useState(false)

  return (
    <div className="tool workbench">
      <FramedDevice deviceName={deviceName} />
      {hasSecondPhone ? (
        <FramedDevice deviceName={`${deviceName}2`} />
      ) : (
        <button onClick={() => setHasSecondPhone(true)}>Open a second phone</button>
      )}
    </div>
  )
}

function FramedDevice({ deviceName }: { deviceName: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null)
  const [controls, setControls] = useState<DeviceControls>()
  const query = new URLSearchParams(location.search)
  query.set("device", deviceName)

  useEffect(() => {
    const timerId = setInterval(
      () => setControls(frameRef.current?.contentWindow?.previewControls),
      POLL_INTERVAL_MS,
    )
    return () => clearInterval(timerId)
  }, [])

  return (
    <>
      <iframe ref={frameRef} title={`Phone ${deviceName}`} src={`?${query}`} />
      <aside>
        <h1>Phone {deviceName}</h1>
        {controls && <DevicePanel key={controls.launchedAtMs} {...controls} />}
      </aside>
    </>
  )
}
