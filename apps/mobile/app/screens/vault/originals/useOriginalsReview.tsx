import { type ReactElement, useState } from "react"

import { type OriginalsScope, summarizeOriginals } from "@/core/vault/originals/remainingOriginals"
import { useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"

import type { ConsentRequest } from "./ConsentSheet"
import { OriginalsFlow } from "./OriginalsFlow"

interface OriginalsReview {
  startReview: () => void
  /** Must outlive the notice, which disappears when the last original does. */
  sheet: ReactElement | null
}

export function useOriginalsReview(scope: OriginalsScope): OriginalsReview {
  const vault = useVault()
  const [request, setRequest] = useState<ConsentRequest | null>(null)

  const { run: startReview } = useAction(async () => {
    const originals = await summarizeOriginals(vault, scope)
    if (originals.itemIds.length > 0)
      setRequest({ trigger: "notice", originals, duplicateCount: 0 })
  })
  const sheet = request && <OriginalsFlow request={request} onFinish={() => setRequest(null)} />
  return { startReview, sheet }
}
