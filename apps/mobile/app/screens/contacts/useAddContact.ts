import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { importContact } from "@/core/contacts/importContact"
import { pickContact, takeDeferredPick } from "@/core/contacts/pickContact"
import { type Action, useAction } from "@/hooks/useAction"
import { usePermissionPrompt } from "@/hooks/usePermissionPrompt"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

import { useContactAccess } from "./useContactAccess"
import { useSystemEntryDeletion } from "./useSystemEntryDeletion"

export function useAddContact(): Action<void> {
  const vault = useVault()
  const requestAccess = useContactAccess()
  const importPickedContact = usePickedContactImport()

  return useAction(async () => {
    if (await requestAccess()) await importPickedContact(await pickContact(vault))
  })
}

/** Imports the contact that the user picked after the vault had locked behind the picker. */
export function useDeferredPick(): void {
  const vault = useVault()
  const importPickedContact = usePickedContactImport()
  const { run: resumeImport } = useAction(() => importPickedContact(takeDeferredPick(vault)))

  useEffect(() => resumeImport(), [resumeImport])
}

function usePickedContactImport(): (systemId: string | null) => Promise<void> {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const showToast = useToast()
  const explainPermission = usePermissionPrompt()
  const offerDeletion = useSystemEntryDeletion()

  return async (systemId) => {
    if (systemId === null) return
    const result = await importContact(vault, systemId)
    if (result.status === "inaccessible") {
      return explainPermission(t("contacts.import.inaccessible", { returnObjects: true }))
    }
    if (result.status === "unreadable") {
      return showToast({ message: t("contacts.import.unreadable"), tone: "danger" })
    }
    if (result.status === "merged") showToast({ message: t("contacts.import.merged") })
    navigation.navigate("ContactDetails", { contactId: result.contactId })
    await offerDeletion(result.contactId)
  }
}
