import { useQuery } from "@tanstack/react-query"
import FileArchive from "lucide-react-native/icons/file-archive"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState, LoadErrorState } from "@/components/EmptyState"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { SkeletonRows } from "@/components/Skeleton"
import { createExport, type ExportArchive } from "@/core/export/createExport"
import {
  type ExportInventory,
  type ExportSelection,
  getExportInventory,
} from "@/core/export/inventory"
import { useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"

import { ArchiveStep } from "./ArchiveStep"
import { SelectionStep } from "./SelectionStep"
import { transcriptFormat } from "./transcriptFormat"
import { TransferCard } from "../backup/TransferCard"
import { useTransferJob } from "../backup/useTransferJob"

type Step =
  | { status: "selecting" | "confirming" | "running" }
  | { status: "noSpace"; missingBytes: number }
  | { status: "created"; archive: ExportArchive }

export function ExportScreen(): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  // While this screen is open, only chats can change.
  const {
    data: inventory,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["chats", "exportInventory"],
    queryFn: () => getExportInventory(vault),
  })

  if (inventory && inventory.albums.length + inventory.contacts.count + inventory.chats.count > 0) {
    return <ExportSteps inventory={inventory} />
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t("dataExport.title")} />}>
      {isPending && <SkeletonRows />}
      {isError && <LoadErrorState onRetry={refetch} />}
      {inventory && (
        <EmptyState icon={FileArchive} {...t("dataExport.empty", { returnObjects: true })} />
      )}
    </ScrollScreen>
  )
}

function ExportSteps({ inventory }: { inventory: ExportInventory }): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const job = useTransferJob()
  const [step, setStep] = useState<Step>({ status: "selecting" })
  const [selection, setSelection] = useState<ExportSelection>({
    albumIds: inventory.albums.map(({ id }) => id),
    hasContacts: inventory.contacts.count > 0,
    hasChats: false,
  })

  const exportAction = useAction(async () => {
    setStep({ status: "running" })
    try {
      setStep(
        await job.runTransfer((options) =>
          createExport(vault, selection, transcriptFormat, options),
        ),
      )
    } catch (error) {
      setStep({ status: "selecting" })
      throw error
    }
  })

  switch (step.status) {
    case "selecting":
    case "noSpace":
      return (
        <SelectionStep
          inventory={inventory}
          selection={selection}
          missingBytes={step.status === "noSpace" ? step.missingBytes : 0}
          onChange={(changes) => setSelection({ ...selection, ...changes })}
          onSubmit={() => setStep({ status: "confirming" })}
        />
      )
    case "confirming":
      return (
        <ConfirmPinEntry
          message={t("dataExport.pinMessage")}
          onConfirmed={() => exportAction.run()}
          onBack={() => setStep({ status: "selecting" })}
        />
      )
    case "running":
      return (
        <ScrollScreen header={<ScreenHeader title={t("dataExport.title")} />}>
          <TransferCard icon={FileArchive} title={t("dataExport.running")} job={job} />
        </ScrollScreen>
      )
    case "created":
      return (
        <ArchiveStep
          archive={step.archive}
          onShareFailed={() => setStep({ status: "selecting" })}
        />
      )
  }
}
