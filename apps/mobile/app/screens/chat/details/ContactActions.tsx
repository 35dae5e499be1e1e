import type { ReportReason } from "@alcove/protocol"
import Flag from "lucide-react-native/icons/flag"
import Pencil from "lucide-react-native/icons/pencil"
import UserMinus from "lucide-react-native/icons/user-minus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import { removeContact, renameContact, reportContact } from "@/core/chat/contacts/contactCommands"
import { normalizeName } from "@/core/chat/contacts/normalizeName"
import { MAX_NAME_LENGTH } from "@/core/chat/limits"
import type { ChatContact } from "@/core/chat/types"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

import { getContactName } from "../describeMessage"
import { ReportSheet } from "./ReportSheet"

interface ContactProps {
  contact: ChatContact
}

export function ContactActions({ contact }: ContactProps): ReactElement {
  return (
    <RowGroup>
      <RenameRow contact={contact} />
      <ReportRow contact={contact} />
      <RemoveRow contact={contact} />
    </RowGroup>
  )
}

function RenameRow({ contact }: ContactProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const { promptText } = useDialogs()

  function getNameError(name: string): string | null {
    if (normalizeName(name) === null) return t("chat.details.nameEmpty")
    const isTooLong = Array.from(name.trim()).length > MAX_NAME_LENGTH
    return isTooLong ? t("chat.details.nameTooLong", { count: MAX_NAME_LENGTH }) : null
  }

  const renaming = useAction(async () => {
    const name = await promptText({
      title: t("chat.details.renameTitle"),
      label: t("chat.details.nameLabel"),
      submitLabel: t("common.save"),
      initialValue: contact.alias ?? "",
      getError: getNameError,
    })
    if (name !== null) await renameContact(vault, contact.id, name)
  })

  return <Row icon={Pencil} title={t("common.rename")} onPress={renaming.run} />
}

function ReportRow({ contact }: ContactProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const showToast = useToast()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const name = getContactName(contact)
  const reporting = useAction(async (reason: ReportReason) => {
    setIsSheetOpen(false)
    await reportContact(vault, contact.id, reason)
    showToast({ message: t("chat.details.reported", { name }) })
    navigation.popToTop()
  })

  return (
    <>
      <Row
        icon={Flag}
        title={t("chat.details.report")}
        isDestructive
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReportSheet
          contactName={name}
          onSubmit={reporting.run}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

function RemoveRow({ contact }: ContactProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()
  const { confirmAction } = useDialogs()
  const showToast = useToast()
  const name = getContactName(contact)
  const removal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("chat.details.removeTitle", { name }),
      message: t("chat.details.removeMessage", { name }),
      confirmLabel: t("chat.details.remove"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await removeContact(vault, contact.id)
    showToast({ message: t("chat.details.removed", { name }) })
    navigation.popToTop()
  })

  return (
    <Row icon={UserMinus} title={t("chat.details.remove")} isDestructive onPress={removal.run} />
  )
}
