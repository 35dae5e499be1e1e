import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { type Album, listAlbums } from "@/core/vault/albumQueries"

import { useVault } from "./useVault"

export function useAlbums(): UseQueryResult<Album[]> {
  const vault = useVault()
  return useQuery({ queryKey: ["albums", "list"], queryFn: () => listAlbums(vault) })
}
