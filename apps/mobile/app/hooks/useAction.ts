import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { isAbortError } from "@/core/async/abort"

import { useServices } from "./useSession"
import { useToast } from "./useToast"

export interface Action<Input> {
  /** Keeps its identity across renders. */
  run: (input: Input) => void
  isPending: boolean
}

/** Turns an async operation into an event handler. An unexpected failure shows a toast. */
export function useAction<Input = void>(
  operation: (input: Input) => Promise<unknown>,
): Action<Input> {
  const { t } = useTranslation()
  const { crashReporter } = useServices()
  const showToast = useToast()

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => operation(input),
    onError(error) {
      if (isAbortError(error)) return
      crashReporter.reportError(error)
      showToast({ message: t("common.actionFailed"), tone: "danger" })
    },
  })
  return { run: mutate, isPending }
}
