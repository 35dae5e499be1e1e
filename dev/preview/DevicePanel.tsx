import { type ReactElement, useReducer } from "react"
import { useStore } from "zustand"

import type { DeviceControls } from "./deviceControls"

export function DevicePanel({ device, actions, switches }: DeviceControls): ReactElement {
  const { assets } = useStore(device.services.gallery.index.store)
  const { contacts } = useStore(device.services.addressBook.index.store)
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0)

  return (
    <>
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={() => void Promise.resolve(runAction()).then(renderAgain)}>
          {label}
        </button>
      ))}
      <h2>Conditions</h2>
      {Object.entries(switches).map(([label, setSwitch]) => (
        <label key={label}>
          <input type="checkbox" onChange={({ target }) => setSwitch(target.checked)} /> {label}
        </label>
      ))}
      <h2>Notifications ({device.services.notifications.shownCount})</h2>
      <h2>Gallery ({assets.length})</h2>
      {assets.map(({ id, previewUri, fileName }) => (
        <img key={id} src={previewUri || undefined} alt={fileName} title={fileName} />
      ))}
      <h2>Address book</h2>
      {contacts.map(({ id, fields }) => (
        <div key={id}>{[fields.givenName, fields.familyName, fields.company].join(" ")}</div>
      ))}
    </>
  )
}
