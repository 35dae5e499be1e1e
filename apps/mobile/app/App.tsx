import { type ReactElement, useEffect, useState } from "react"

import { Session } from "./core/session/Session"
import { SessionRoot } from "./root/SessionRoot"
import type { Services } from "./services/services"

export function App({ services }: { services: Services }): ReactElement {
  const [session] = useState(() => new Session(services))

  useEffect(() => {
    void session.start()
    return () => void session.stop()
  }, [session])
  return <SessionRoot session={session} />
}
