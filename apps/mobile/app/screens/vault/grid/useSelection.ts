import { useState } from "react"

import { useServices } from "@/hooks/useSession"

export interface Selection {
  /** False until selecting starts, and again after `endSelection`. */
  isActive: boolean
  ids: ReadonlySet<string>
  selectIds: (ids: Iterable<string>) => void
  toggleId: (id: string) => void
  endSelection: () => void
}

const NO_IDS: ReadonlySet<string> = new Set()

export function useSelection(isInitiallyActive = false): Selection {
  const { haptics } = useServices()
  const [ids, setIds] = useState(isInitiallyActive ? NO_IDS : null)

  return {
    isActive: ids !== null,
    ids: ids ?? NO_IDS,
    endSelection: () => setIds(null),
    selectIds(nextIds) {
      haptics.playEffect("selection")
      setIds(new Set(nextIds))
    },
    toggleId(id) {
      haptics.playEffect("selection")
      setIds((currentIds) => {
        const nextIds = new Set(currentIds)
        if (!nextIds.delete(id)) nextIds.add(id)
        return nextIds
      })
    },
  }
}
