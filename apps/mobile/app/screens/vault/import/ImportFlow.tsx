import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import type { FileJobProgress } from "@/core/vault/fileJob"
import { importMedia } from "@/core/vault/import/importMedia"
import type { MediaSource } from "@/core/vault/import/mediaSource"
import { summarizeOriginals } from "@/core/vault/originals/remainingOriginals"
import { useAction } from "@/hooks/useAction"
import { useJob } from "@/hooks/useJob"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { summarizeImport } from "./summarizeImport"
import { type FailureReport, FailureSheet } from "../actions/FailureSheet"
import { FileJobSheet } from "../actions/FileJobSheet"
import type { ConsentRequest } from "../originals/ConsentSheet"
import { OriginalsFlow } from "../originals/OriginalsFlow"

interface ImportFlowProps {
  albumId: string
  sources: MediaSource[] | undefined
  /** Called once `sources` have been taken, so that they are not imported again. */
  onStart: () => void
}

/** Imports each new `sources`, showing progress, then any failures, then the consent sheet. */
export function ImportFlow({ albumId, sources, onStart }: ImportFlowProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const job = useJob<FileJobProgress>()
  const [report, setReport] = useState<FailureReport | null>(null)
  const [request, setRequest] = useState<ConsentRequest | null>(null)

  const importAction = useAction(async (takenSources: MediaSource[]) => {
    const result = await job.runJob((options) => importMedia(vault, albumId, takenSources, options))
    const summary = summarizeImport(result)
    const originals = await summarizeOriginals(vault, { itemIds: summary.itemIds })
    setReport(summary.report)
    if (originals.itemIds.length > 0) {
      setRequest({ trigger: "import", originals, duplicateCount: summary.duplicateCount })
    } else if (summary.itemIds.length > 0 && !summary.report) {
      showToast({ message: t("vault.add.addedFromFiles", { count: summary.itemIds.length }) })
    }
  })

  const startImport = useEffectEvent((takenSources: MediaSource[]) => {
    onStart()
    importAction.run(takenSources)
  })
  useEffect(() => {
    if (sources) startImport(sources)
  }, [sources])

  if (report) return <FailureSheet {...report} onClose={() => setReport(null)} />
  if (request) return <OriginalsFlow request={request} onFinish={() => setRequest(null)} />
  return <FileJobSheet title={t("vault.add.progressTitle")} job={job} />
}
