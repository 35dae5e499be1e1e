import { useTranslation } from "react-i18next"

import { getContact } from "@/core/contacts/contactQueries"
import { deleteSystemEntry, reviewSystemEntry } from "@/core/contacts/systemEntry"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { i18n } from "@/i18n/i18n"
import type { AddressBook, FieldName } from "@/services/addressBook"

import { formatFieldNames, getContactTitle } from "./describeContact"

/** Returns a function that offers to delete a hidden contact's entry in the address book. */
export function useSystemEntryDeletion(): (contactId: string) => Promise<void> {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  return async (contactId) => {
    const losses = await reviewSystemEntry(vault, contactId)
    if (!losses) return showToast({ message: t("contacts.systemEntry.missing") })

    const isConfirmed = await confirmAction({
      title: t("contacts.systemEntry.title", {
        name: getContactTitle(await getContact(vault, contactId)),
      }),
      message: describeDeletion(vault.services.addressBook, losses),
      confirmLabel: t("contacts.systemEntry.confirm"),
      cancelLabel: t("contacts.systemEntry.keep"),
      isDestructive: true,
    })
    if (!isConfirmed) return

    const status = await deleteSystemEntry(vault, contactId, losses)
    showToast({
      message: t(`contacts.systemEntry.${status}`),
      tone: status === "deleted" ? "success" : "danger",
    })
  }
}

function describeDeletion({ unsupportedFields }: AddressBook, losses: FieldName[]): string {
  const isNoteReadable = !unsupportedFields.includes("note")
  const paragraphs: string[] = [
    i18n.t("contacts.systemEntry.message"),
    i18n.t(`contacts.systemEntry.${isNoteReadable ? "neverCopied" : "noteNeverCopied"}`),
  ]
  if (losses.length > 0) {
    paragraphs.unshift(
      i18n.t("contacts.systemEntry.differences", { fields: formatFieldNames(losses) }),
    )
  }
  return paragraphs.join("\n\n")
}
