import type { LucideIcon } from "lucide-react-native"
import AtSign from "lucide-react-native/icons/at-sign"
import Calendar from "lucide-react-native/icons/calendar"
import Globe from "lucide-react-native/icons/globe"
import Mail from "lucide-react-native/icons/mail"
import MapPin from "lucide-react-native/icons/map-pin"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import StickyNote from "lucide-react-native/icons/sticky-note"
import User from "lucide-react-native/icons/user"
import Users from "lucide-react-native/icons/users"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import type { ContactChannel } from "@/core/contacts/contactLinks"
import {
  type ContactFields,
  LIST_FIELDS,
  type ListFieldName,
  type TextFieldName,
} from "@/services/addressBook"

import { FieldRow, type FieldRowProps } from "./FieldRow"
import { useOpenChannel } from "./useOpenChannel"
import { formatEntryValue, formatLabel } from "../describeContact"

const LIST_ICONS: Record<ListFieldName, LucideIcon> = {
  phones: Phone,
  emails: Mail,
  addresses: MapPin,
  dates: Calendar,
  urls: Globe,
  relations: Users,
  otherNames: User,
  socialProfiles: AtSign,
  messengers: MessageCircle,
}
const LIST_CHANNELS: Partial<Record<ListFieldName, ContactChannel>> = {
  phones: "call",
  emails: "email",
}
/** The text fields that neither the heading nor the note shows. */
const NAME_DETAILS: TextFieldName[] = [
  "prefix",
  "suffix",
  "nickname",
  "maidenName",
  "phoneticGivenName",
  "phoneticMiddleName",
  "phoneticFamilyName",
  "phoneticCompanyName",
]

interface FieldGroupsProps {
  fields: ContactFields
  onEditNote: () => void
}

export function FieldGroups({ fields, onEditNote }: FieldGroupsProps): ReactElement {
  const { t } = useTranslation()
  const openChannel = useOpenChannel()

  function listEntryRows(name: ListFieldName): FieldRowProps[] {
    const channel = LIST_CHANNELS[name]
    return fields[name].map((entry) => {
      const value = formatEntryValue(entry.value)
      const onPress = channel && (() => openChannel(channel, value))
      return { icon: LIST_ICONS[name], label: formatLabel(entry.label, name), value, onPress }
    })
  }

  const rows = [
    ...LIST_FIELDS.flatMap(listEntryRows),
    ...NAME_DETAILS.map((name) => ({
      icon: User,
      label: t(`contacts.fields.${name}`),
      value: fields[name],
    })),
  ].filter(({ value }) => value !== "")

  return (
    <>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row, index) => (
            <FieldRow key={index} {...row} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {fields.note === "" ? (
          <Row icon={StickyNote} title={t("contacts.addNote")} onPress={onEditNote} />
        ) : (
          <FieldRow
            icon={StickyNote}
            label={t("contacts.fields.note")}
            value={fields.note}
            onPress={onEditNote}
          />
        )}
      </RowGroup>
    </>
  )
}
