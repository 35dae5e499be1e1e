import { MAX_MEDIA_PLAINTEXT_BYTES } from "@alcove/protocol"

import type { SendDraftResult } from "@/core/attachments/sendDraft"
import type { SendVoiceNoteResult } from "@/core/attachments/voice/VoiceNoteRecorder"
import { formatBytes } from "@/i18n/formatQuantity"
import { i18n } from "@/i18n/i18n"

type Refusal = Exclude<SendDraftResult | SendVoiceNoteResult, { status: "queued" }>

export function describeRefusal(refusal: Refusal): string {
  switch (refusal.status) {
    case "noSpace":
      return i18n.t("attachments.refusals.noSpace", { size: formatBytes(refusal.missingBytes) })
    case "tooLarge":
      return i18n.t("attachments.refusals.tooLarge", {
        limit: formatBytes(MAX_MEDIA_PLAINTEXT_BYTES),
      })
    case "empty":
      return i18n.t("attachments.refusals.unreadable")
    default:
      return i18n.t(`attachments.refusals.${refusal.status}`)
  }
}
