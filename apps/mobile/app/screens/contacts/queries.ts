import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import {
  type ContactCursor,
  countContacts,
  findContact,
  listContacts,
} from "@/core/contacts/contactQueries"
import type { HiddenContact } from "@/core/contacts/tables"
import { useVault } from "@/hooks/useVault"

export function useContactCount(): UseQueryResult<number> {
  const vault = useVault()
  return useQuery({ queryKey: ["contacts", "count"], queryFn: () => countContacts(vault) })
}

export function useContact(contactId: string): UseQueryResult<HiddenContact | null> {
  const vault = useVault()
  return useQuery({
    queryKey: ["contacts", "details", contactId],
    queryFn: () => findContact(vault, contactId),
  })
}

export function useContactList(query: string): UseInfiniteQueryResult<HiddenContact[]> {
  const vault = useVault()
  return useInfiniteQuery({
    queryKey: ["contacts", "list", query],
    queryFn: ({ pageParam }) => listContacts(vault, query, pageParam),
    initialPageParam: null as ContactCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ contacts }) => contacts),
    placeholderData: keepPreviousData,
  })
}
