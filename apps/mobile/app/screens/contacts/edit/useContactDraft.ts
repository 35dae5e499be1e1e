import isEqual from "fast-deep-equal"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import {
  discardDraft,
  type DraftErrors,
  findDraftErrors,
  saveContact,
  storeDraft,
} from "@/core/contacts/editContact"
import type { HiddenContact } from "@/core/contacts/tables"
import { runInBackground } from "@/core/session/backgroundTask"
import { type Action, useAction } from "@/hooks/useAction"
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"
import type { ContactFields } from "@/services/addressBook"

interface ContactDraft {
  draft: ContactFields
  /** Null until a save is refused, so that half-typed values are not marked. */
  errors: DraftErrors | null
  changeDraft: (changes: Partial<ContactFields>) => void
  saveAction: Action<void>
}

/** Holds an edit, asks before it is discarded, and closes the screen once it is saved. */
export function useContactDraft(contact: HiddenContact): ContactDraft {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const [draft, setDraft] = useState(contact.draft ?? contact.fields)
  const [status, setStatus] = useState<"editing" | "invalid" | "saved">("editing")
  const saveAction = useAction(async () => setStatus(await saveContact(vault, contact.id, draft)))

  useLeaveConfirmation(
    status !== "saved" && (contact.draft !== null || !isEqual(draft, contact.fields)),
    t("contacts.edit.leave", { returnObjects: true }),
    () => runInBackground(vault, discardDraft(vault, contact.id)),
  )

  // Leaving waits for the render that turns the confirmation off.
  useEffect(() => {
    if (status === "saved") navigation.goBack()
  }, [navigation, status])

  function changeDraft(changes: Partial<ContactFields>): void {
    const nextDraft = { ...draft, ...changes }
    setDraft(nextDraft)
    const isUnchanged = isEqual(nextDraft, contact.fields)
    runInBackground(vault, storeDraft(vault, contact.id, isUnchanged ? null : nextDraft))
  }

  const errors = status === "invalid" ? findDraftErrors(draft, contact.fields) : null
  return { draft, errors, changeDraft, saveAction }
}
