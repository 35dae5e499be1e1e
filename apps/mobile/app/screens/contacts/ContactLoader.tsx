import type { ReactElement } from "react"

import { LoadErrorState } from "@/components/EmptyState"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { SkeletonRows } from "@/components/Skeleton"
import type { HiddenContact } from "@/core/contacts/tables"

import { useContact } from "./queries"

interface ContactLoaderProps {
  contactId: string
  renderContact: (contact: HiddenContact) => ReactElement
}

/** Renders an empty screen for a deleted contact, whose route is already closing. */
export function ContactLoader({ contactId, renderContact }: ContactLoaderProps): ReactElement {
  const { data: contact, isPending, isError, refetch } = useContact(contactId)

  if (contact) return renderContact(contact)
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {isPending && <SkeletonRows />}
      {isError && <LoadErrorState onRetry={refetch} />}
    </ScrollScreen>
  )
}
