import { type ReactElement, useCallback, useEffect, useState } from "react"

import type { ChosenSources } from "@/core/backup/restore/chooseSources"
import type { UnlockedArchive } from "@/core/backup/restore/unlockArchives"
import { runInBackground } from "@/core/session/backgroundTask"
import { useServices } from "@/hooks/useSession"

import { ReviewStep } from "./ReviewStep"
import { SourceStep } from "./SourceStep"
import { UnlockStep } from "./UnlockStep"

/** Reached from an open vault, and with none from onboarding or after the keys were lost. */
export function RestoreScreen(): ReactElement {
  const services = useServices()
  const [chosen, setChosen] = useState<ChosenSources | null>(null)
  const [archives, setArchives] = useState<UnlockedArchive[]>([])
  const discardArchives = useCallback(() => setArchives([]), [])
  const [newestArchive] = archives

  useEffect(() => {
    if (chosen?.status !== "file") return undefined
    return () => runInBackground({ services }, chosen.sources[0].deleteCopy())
  }, [chosen, services])

  if (!chosen) return <SourceStep onChosen={setChosen} />
  if (!newestArchive) {
    return <UnlockStep chosen={chosen} onUnlocked={setArchives} onBack={() => setChosen(null)} />
  }
  return <ReviewStep archives={archives} initialArchive={newestArchive} onBack={discardArchives} />
}
