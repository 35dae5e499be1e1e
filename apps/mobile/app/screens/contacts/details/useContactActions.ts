import { useTranslation } from "react-i18next"

import { deleteContact } from "@/core/contacts/contactCommands"
import { restoreContact } from "@/core/contacts/restoreContact"
import type { HiddenContact } from "@/core/contacts/tables"
import { type Action, useAction } from "@/hooks/useAction"
import { type ConfirmOptions, useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { i18n } from "@/i18n/i18n"
import { useStackNavigation } from "@/navigators/stack"

import { formatFieldNames, getContactTitle } from "../describeContact"
import { useContactAccess } from "../useContactAccess"

export function useContactActions(
  contact: HiddenContact,
): Record<"restoreAction" | "deleteAction", Action<void>> {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const { confirmAction } = useDialogs()
  const showToast = useToast()
  const requestAccess = useContactAccess()

  function closeScreen(message: string): void {
    if (navigation.isFocused()) navigation.goBack()
    showToast({ message, tone: "success" })
  }

  async function offerDeletion(question: ConfirmOptions): Promise<void> {
    if (!(await confirmAction({ ...question, isDestructive: true }))) return
    await deleteContact(vault, contact.id)
    closeScreen(t("contacts.deletion.deleted"))
  }

  const restoreAction = useAction(async () => {
    if (!(await confirmAction(buildRestoreQuestion(contact))) || !(await requestAccess())) return
    const result = await restoreContact(vault, contact.id)
    switch (result.status) {
      case "restored":
        return closeScreen(t("contacts.restore.restored"))
      case "rejected":
        return showToast({ message: t("contacts.restore.rejected"), tone: "danger" })
      case "partial": {
        const fields = formatFieldNames(result.missingFields)
        return offerDeletion(t("contacts.restore.partial", { fields, returnObjects: true }))
      }
    }
  })
  const deleteAction = useAction(() => offerDeletion(buildDeletionQuestion(contact)))

  return { restoreAction, deleteAction }
}

function buildRestoreQuestion(contact: HiddenContact): ConfirmOptions {
  const paragraphs: string[] = [i18n.t("contacts.restore.message")]
  if (contact.systemId !== null) paragraphs.push(i18n.t("contacts.restore.duplicateWarning"))
  return {
    title: i18n.t("contacts.restore.title", { name: getContactTitle(contact) }),
    message: paragraphs.join("\n\n"),
    confirmLabel: i18n.t("contacts.restore.confirm"),
  }
}

function buildDeletionQuestion(contact: HiddenContact): ConfirmOptions {
  return {
    title: i18n.t("contacts.deletion.title", { name: getContactTitle(contact) }),
    message: i18n.t("contacts.deletion.message"),
    confirmLabel: i18n.t("common.delete"),
  }
}
