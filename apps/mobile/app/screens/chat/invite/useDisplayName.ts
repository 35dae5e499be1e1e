import { useQuery } from "@tanstack/react-query"
import { useState } from "react"

import { getDisplayName } from "@/core/chat/identity/identity"
import { useVault } from "@/hooks/useVault"

/** The state of a display name field, which starts as the name that was last used. */
export function useDisplayName(): [name: string, setName: (name: string) => void] {
  const vault = useVault()
  const [typedName, setTypedName] = useState<string | null>(null)
  const { data: storedName } = useQuery({
    queryKey: ["chats", "identity", "displayName"],
    queryFn: () => getDisplayName(vault),
  })
  return [typedName ?? storedName ?? "", setTypedName]
}
