import { createContext, useContext } from "react"

export interface ToastOptions {
  message: string
  tone?: "success" | "danger"
  action?: { label: string; onPress: () => void }
}

type ShowToast = (options: ToastOptions) => void

export const ToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext)
  if (!showToast) throw new Error("useToast was called outside ToastProvider")
  return showToast
}
