import type { ContentSummary } from "@/core/settings/contentSummary"

import { i18n } from "./i18n"

/** Example: `224 photos and videos, 6 contacts and 4 chats`. Returns null for an empty vault. */
export function describeContent(summary: ContentSummary): string | null {
  const counts = [
    ["items", summary.itemCount],
    ["contacts", summary.contactCount],
    ["chats", summary.chatCount],
  ] as const
  const [first, second, third] = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => i18n.t(`settings.content.${name}`, { count }))

  if (!first) return null
  if (!second) return first
  if (!third) return i18n.t("settings.content.listOfTwo", { first, second })
  return i18n.t("settings.content.listOfThree", { first, second, third })
}
