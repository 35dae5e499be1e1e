import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { hasDecoy } from "@/core/auth/pinSettings"
import { useVault } from "@/hooks/useVault"

export function useHasDecoy(): UseQueryResult<boolean> {
  const vault = useVault()
  return useQuery({ queryKey: ["decoy"], queryFn: () => hasDecoy(vault) })
}
