import { formatDateTime } from "@/i18n/formatDate"
import { formatBytes } from "@/i18n/formatQuantity"
import { i18n } from "@/i18n/i18n"

/** Example: `2 Jan, 21:10 · 1.1 GB`. */
export function describeArchive(
  { createdAt, sizeBytes }: { createdAt: number; sizeBytes: number },
  nowMs: number,
): string {
  const date = formatDateTime(createdAt, nowMs)
  return i18n.t("backup.dateAndSize", { date, size: formatBytes(sizeBytes) })
}
