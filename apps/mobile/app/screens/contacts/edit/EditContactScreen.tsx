import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import type { HiddenContact } from "@/core/contacts/tables"
import type { RouteProps } from "@/navigators/stack"
import { LIST_FIELDS } from "@/services/addressBook"

import { EntryListEditor } from "./EntryListEditor"
import { NameFields } from "./NameFields"
import { useContactDraft } from "./useContactDraft"
import { ContactLoader } from "../ContactLoader"
import { getContactTitle } from "../describeContact"

interface ContactFormProps {
  contact: HiddenContact
  isNoteOnly?: boolean
}

export function EditContactScreen({ route }: RouteProps<"EditContact">): ReactElement {
  const { contactId, isNoteOnly } = route.params
  return (
    <ContactLoader
      contactId={contactId}
      renderContact={(contact) => <ContactForm contact={contact} isNoteOnly={isNoteOnly} />}
    />
  )
}

function ContactForm({ contact, isNoteOnly }: ContactFormProps): ReactElement {
  const { t } = useTranslation()
  const { draft, errors, changeDraft, saveAction } = useContactDraft(contact)

  const header = (
    <ScreenHeader
      leadingAction="close"
      title={t(isNoteOnly ? "contacts.edit.noteTitle" : "contacts.edit.title")}
      subtitle={getContactTitle(contact)}
    />
  )
  const footer = (
    <>
      {errors && (
        <Text role="alert" variant="caption" color="danger" isCentered>
          {t("contacts.edit.hasErrors")}
        </Text>
      )}
      <Button label={t("common.save")} isBusy={saveAction.isPending} onPress={saveAction.run} />
    </>
  )

  return (
    <ScrollScreen header={header} footer={footer}>
      {!isNoteOnly && (
        <>
          <NameFields draft={draft} isNameMissing={errors?.isNameMissing} onChange={changeDraft} />
          {LIST_FIELDS.map((name) => (
            <EntryListEditor
              key={name}
              fieldName={name}
              entries={draft[name]}
              invalidIndexes={errors?.invalidIndexes[name]}
              onChange={(entries) => changeDraft({ [name]: entries })}
            />
          ))}
        </>
      )}
      <TextField
        label={t("contacts.fields.note")}
        multiline
        autoFocus={isNoteOnly}
        value={draft.note}
        onChangeText={(note) => changeDraft({ note })}
      />
    </ScrollScreen>
  )
}
