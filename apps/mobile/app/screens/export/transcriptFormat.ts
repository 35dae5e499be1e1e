import { format } from "date-fns/format"

import type { ChatContact, Message } from "@/core/chat/types"
import type { TranscriptFormat } from "@/core/export/exportJob"
import { i18n } from "@/i18n/i18n"

import { describeMessage, getAuthorName, getContactName } from "../chat/describeMessage"

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g

export const transcriptFormat: TranscriptFormat = { getChatName: getContactName, formatMessage }

/** Every line but the first is indented, so a message's text cannot pose as another message. */
function formatMessage(message: Message, contact: ChatContact, fileName: string | null): string {
  const time = `[${format(message.sentAt, "yyyy-MM-dd HH:mm")}]`
  if (message.type === "system") return `${time} ${describeMessage(message)}`

  const contactName = getContactName(contact)
  const summary = i18n.t("chat.message.summary", {
    name: getAuthorName(message, contactName),
    text: message.body ?? describeMessage(message),
  })
  const remarks = listRemarks(message, contactName, fileName).map((remark) => `(${remark})`)
  return [`${time} ${summary}`, ...remarks].join("\n").replace(LINE_BREAK, "\n    ")
}

function listRemarks(message: Message, contactName: string, fileName: string | null): string[] {
  const remarks: string[] = []
  if (fileName !== null) remarks.push(i18n.t("dataExport.transcript.attachedFile", { fileName }))
  else if (message.attachment) remarks.push(i18n.t("dataExport.transcript.missingFile"))
  if (message.quote) {
    remarks.push(i18n.t("chat.message.quoteSummary", { text: describeMessage(message.quote) }))
  }
  if (message.editedAt !== null) remarks.push(i18n.t("chat.message.edited"))
  for (const { by, emoji } of message.reactions) {
    const name = by === "self" ? i18n.t("chat.you") : contactName
    remarks.push(i18n.t("chat.message.reactionSummary", { name, emoji }))
  }
  return remarks
}
