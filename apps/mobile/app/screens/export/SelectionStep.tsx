import Contact from "lucide-react-native/icons/contact"
import ImageIcon from "lucide-react-native/icons/image"
import Images from "lucide-react-native/icons/images"
import LockOpen from "lucide-react-native/icons/lock-open"
import MessageCircle from "lucide-react-native/icons/message-circle"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Notice } from "@/components/Notice"
import { ChoiceRow } from "@/components/rows/ChoiceRow"
import { RowGroup } from "@/components/rows/RowGroup"
import {
  estimateArchiveBytes,
  type ExportInventory,
  type ExportSelection,
} from "@/core/export/inventory"
import { formatBytes } from "@/i18n/formatQuantity"
import { i18n } from "@/i18n/i18n"

const COUNT_KEYS = {
  items: "vault.itemCount",
  contacts: "settings.content.contacts",
  chats: "settings.content.chats",
} as const

interface ChoicesProps {
  inventory: ExportInventory
  selection: ExportSelection
  onChange: (changes: Partial<ExportSelection>) => void
}

interface SelectionStepProps extends ChoicesProps {
  /** How much space the last attempt lacked, or 0. */
  missingBytes: number
  onSubmit: () => void
}

export function SelectionStep({
  missingBytes,
  onSubmit,
  ...props
}: SelectionStepProps): ReactElement {
  const { t } = useTranslation()
  const { inventory, selection } = props
  const hasSelection = selection.albumIds.length > 0 || selection.hasContacts || selection.hasChats
  const size = formatBytes(estimateArchiveBytes(inventory, selection))
  const label = hasSelection ? t("dataExport.submitWithSize", { size }) : t("dataExport.submit")

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("dataExport.title")} />}
      footer={<Button label={label} isDisabled={!hasSelection} onPress={onSubmit} />}
    >
      {missingBytes > 0 && (
        <Notice
          tone="danger"
          title={t("dataExport.noSpace.title")}
          message={t("dataExport.noSpace.message", { size: formatBytes(missingBytes) })}
        />
      )}
      <Notice icon={LockOpen} {...t("dataExport.unencrypted", { returnObjects: true })} />
      {inventory.albums.length > 0 && <AlbumChoices {...props} />}
      <ContactAndChatChoices {...props} />
    </ScrollScreen>
  )
}

function AlbumChoices({
  inventory: { albums },
  selection: { albumIds },
  onChange,
}: ChoicesProps): ReactElement {
  const { t } = useTranslation()
  const areAllSelected = albumIds.length === albums.length

  function toggleAlbum(albumId: string): void {
    const otherIds = albumIds.filter((id) => id !== albumId)
    onChange({ albumIds: albumIds.includes(albumId) ? otherIds : [...otherIds, albumId] })
  }

  return (
    <RowGroup title={t("dataExport.albums")} footnote={t("dataExport.albumsNote")}>
      {albums.length > 1 && (
        <ChoiceRow
          role="checkbox"
          icon={Images}
          title={t("dataExport.allAlbums")}
          isSelected={areAllSelected}
          onPress={() => onChange({ albumIds: areAllSelected ? [] : albums.map(({ id }) => id) })}
        />
      )}
      {albums.map(({ id, name, itemCount, sizeBytes }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          icon={ImageIcon}
          title={name}
          description={describeTotals("items", itemCount, sizeBytes)}
          isSelected={albumIds.includes(id)}
          onPress={() => toggleAlbum(id)}
        />
      ))}
    </RowGroup>
  )
}

function ContactAndChatChoices({
  inventory: { contacts, chats },
  selection: { hasContacts, hasChats },
  onChange,
}: ChoicesProps): ReactElement {
  const { t } = useTranslation()
  return (
    <RowGroup title={t("dataExport.other")} footnote={t("dataExport.otherNote")}>
      <ChoiceRow
        role="checkbox"
        icon={Contact}
        title={t("dataExport.contacts")}
        description={describeTotals("contacts", contacts.count, contacts.sizeBytes)}
        isDisabled={contacts.count === 0}
        isSelected={hasContacts}
        onPress={() => onChange({ hasContacts: !hasContacts })}
      />
      <ChoiceRow
        role="checkbox"
        icon={MessageCircle}
        title={t("dataExport.chats")}
        description={describeTotals("chats", chats.count, chats.sizeBytes)}
        isDisabled={chats.count === 0}
        isSelected={hasChats}
        onPress={() => onChange({ hasChats: !hasChats })}
      />
    </RowGroup>
  )
}

function describeTotals(kind: keyof typeof COUNT_KEYS, count: number, sizeBytes: number): string {
  const content = i18n.t(COUNT_KEYS[kind], { count })
  return sizeBytes > 0
    ? i18n.t("dataExport.summary", { content, size: formatBytes(sizeBytes) })
    : content
}
