import type { ImportResult } from "@/core/vault/import/importMedia"
import { formatBytes } from "@/i18n/formatQuantity"
import { i18n } from "@/i18n/i18n"

import type { FailureReport } from "../actions/FailureSheet"

interface ImportSummary {
  /** Includes the items that were already in the vault. */
  itemIds: string[]
  duplicateCount: number
  report: FailureReport | null
}

export function summarizeImport(result: ImportResult): ImportSummary {
  if (result.status === "noSpace") {
    const title = i18n.t("vault.add.noSpaceTitle")
    const message = i18n.t("vault.add.noSpaceMessage", { size: formatBytes(result.missingBytes) })
    return { itemIds: [], duplicateCount: 0, report: { title, message, failures: [] } }
  }

  const itemIds: string[] = []
  const failures: FailureReport["failures"] = []
  for (const entry of result.results) {
    if ("itemId" in entry) itemIds.push(entry.itemId)
    else
      failures.push({
        fileName: entry.fileName,
        reason: i18n.t(`vault.add.failure.${entry.status}`),
      })
  }
  const title = i18n.t("vault.add.failedTitle", { count: failures.length })
  const message = i18n.t("vault.add.failedMessage", { count: itemIds.length })
  return {
    itemIds,
    duplicateCount: result.results.filter(({ status }) => status === "duplicate").length,
    report: failures.length > 0 ? { title, message, failures } : null,
  }
}
