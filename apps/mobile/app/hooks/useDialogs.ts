import type { LucideIcon } from "lucide-react-native"
import { createContext, useContext } from "react"

export interface ConfirmOptions {
  title: string
  /** For a destructive action, names what is lost. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export interface PromptOptions {
  title: string
  label: string
  submitLabel: string
  initialValue?: string
  /** Returns the message to show beside the field, or null when `text` is valid. */
  getError?: (text: string) => string | null
}

export interface MenuItem {
  label: string
  description?: string
  icon?: LucideIcon
  isDestructive?: boolean
  /** Makes the item one of a set of radio buttons. */
  isSelected?: boolean
  onPress: () => void
}

export interface MenuOptions {
  title: string
  message?: string
  items: MenuItem[]
}

/** The common sheets. A promise never settles if the vault locks while its sheet is open. */
export interface Dialogs {
  confirmAction: (options: ConfirmOptions) => Promise<boolean>
  /** Resolves to null when dismissed. */
  promptText: (options: PromptOptions) => Promise<string | null>
  showMenu: (options: MenuOptions) => void
}

export const DialogsContext = createContext<Dialogs | null>(null)

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext)
  if (!dialogs) throw new Error("useDialogs was called outside DialogProvider")
  return dialogs
}
